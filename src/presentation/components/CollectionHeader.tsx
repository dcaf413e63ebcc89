import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useOpen } from '../navigation/useOpen';
import { Button, IconButton } from './Button';
import { EmptyState } from './EmptyState';
import { DraftNotices } from './form/DraftNotices';
import type { IconName } from './Icon';
import { layout } from './layout';
import { Title } from './Page';

interface Props {
  title: string;
  kind: 'item' | 'entry' | 'penance';
  addLabel: string;
  /** Shown under the title, above the empty state. */
  notice?: ReactNode;
  /** Given while there are no records. */
  empty: { icon: IconName; headline: string; text: string } | false;
  /** More actions, shown under the empty state's own or under the title. */
  children?: ReactNode;
}

/** The top of My List, Penance and the Journal. */
export function CollectionHeader(props: Props): ReactElement {
  const { title, kind, addLabel, notice, empty, children } = props;
  const open = useOpen();
  const add = (): void => open.editor(kind, {});
  return (
    <View style={layout.stack}>
      <Title
        title={title}
        action={!empty && <IconButton label={addLabel} icon="add" onPress={add} />}
      />
      <DraftNotices kind={kind} />
      {notice}
      {empty ? (
        <EmptyState {...empty}>
          <Button label={addLabel} onPress={add} />
          {children}
        </EmptyState>
      ) : (
        children
      )}
    </View>
  );
}
