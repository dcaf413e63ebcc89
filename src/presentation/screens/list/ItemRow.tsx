import { memo, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { selectIsLeftForNextTime } from '@/application/selectors';
import type { ListRow } from '@/domain/list';

import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { MaskedRow } from '../../components/MaskedRow';
import { itemLooks } from '../../components/RowFace';
import { useAppState } from '../../hooks/useApp';
import { WHY_IT_STAYS } from '../confession/whyItStays';
import { useItemMenu } from './useItemMenu';

export function ItemMenuButton({ id, name }: { id: string; name: string }): ReactElement {
  const { open } = useItemMenu(id, name);
  return (
    <IconButton bare label={`Actions for ${name}`} icon="ellipsis-horizontal" onPress={open} />
  );
}

interface Props {
  row: ListRow;
  index: number;
  /** Called when the handle has been held for as long as the platform's usual long press. */
  onHold(): void;
}

/** Dragging and swiping are shortcuts. The menu does all that they do. */
export const ItemRow = memo(function ItemRow({ row, index, onHold }: Props): ReactElement {
  const looks = itemLooks(row, index);
  const isLeft = useAppState((state) => selectIsLeftForNextTime(state, row.id));
  const caption = [looks.caption, isLeft && WHY_IT_STAYS.leftForNextTime]
    .filter(Boolean)
    .join('. ');
  const handle = (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      style={[layout.target, styles.handle]}
      onLongPress={onHold}
    >
      <Icon name="reorder-two-outline" tone="dim" />
    </Pressable>
  );
  const menu = <ItemMenuButton id={row.id} name={looks.name} />;
  return (
    <MaskedRow
      screen="list"
      id={row.id}
      {...looks}
      caption={caption}
      leading={handle}
      trailing={menu}
    />
  );
});

const styles = StyleSheet.create({
  // Without `touchAction`, a browser takes a finger's drag for a scroll.
  handle: {
    marginRight: 'auto',
    alignSelf: 'stretch',
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
});
