import { memo, useRef, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { MaskedRow } from '../../components/MaskedRow';
import { size, space } from '../../theme/scales';
import { useItemMenu } from './useItemMenu';

function renderBin(): ReactElement {
  return (
    <View style={[layout.target, styles.bin]}>
      <Icon name="trash-outline" tone="danger" />
    </View>
  );
}

/** Dragging and swiping are shortcuts. The menu does all that they do. */
export const ActiveRow = memo(function ActiveRow(props: {
  id: string;
  index: number;
}): ReactElement {
  const { id, index } = props;
  const name = `Item ${index + 1}`;
  const menu = useItemMenu(id, name, index);
  const drag = useReorderableDrag();
  const swipeable = useRef<SwipeableMethods>(null);

  function onSwiped(): void {
    swipeable.current?.close();
    void menu.confirmDelete();
  }

  const handle = (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      delayLongPress={120}
      style={[layout.target, styles.handle]}
      onLongPress={drag}
    >
      <Icon name="reorder-two-outline" tone="dim" />
    </Pressable>
  );
  const more = (
    <IconButton bare label={`Actions for ${name}`} icon="ellipsis-horizontal" onPress={menu.open} />
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderBin}
      onSwipeableWillOpen={onSwiped}
    >
      <MaskedRow place="list" id={id} name={name} leading={handle} trailing={more} />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  bin: { width: 2 * size.target, marginTop: space.s },
  // Without `touchAction`, a browser takes a finger's drag for a scroll.
  handle: { alignSelf: 'stretch', ...Platform.select({ web: { touchAction: 'none' } }) },
});
