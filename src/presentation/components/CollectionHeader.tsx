import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { DraftKind, DraftSlot } from '@/domain/draft';

import { Button, IconButton } from './Button';
import { DraftNotice } from './DraftNotice';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { layout } from './layout';
import { Title } from './Page';

interface Props {
  title: string;
  kind: DraftKind;
  addLabel: string;
  /** With nothing in it for a new record, or with a draft's own place. */
  openEditor(place: Omit<DraftSlot, 'kind'>): void;
  /** Shown under the title, above the empty state. */
  notice?: ReactNode;
  /** Given while there are no records. */
  empty: { icon: IconName; headline: string; text: string } | false;
  /** More actions, shown under the empty state's own or under the title. */
  children?: ReactNode;
}

/** The top of My List, Penance and the Journal. */
export function CollectionHeader(props: Props): ReactElement {
  const { title, kind, addLabel, openEditor, notice, empty, children } = props;
  const add = (): void => openEditor({});
  return (
    <View style={layout.stack}>
      <Title
        title={title}
        action={!empty && <IconButton label={addLabel} icon="add" onPress={add} />}
      />
      <DraftNotice kind={kind} text={`You have an unsaved ${kind}.`} onOpen={openEditor} />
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
