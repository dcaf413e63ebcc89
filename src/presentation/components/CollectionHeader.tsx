import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { DraftKind, DraftSlot } from '@/domain/draft';

import { useAppState } from '../hooks/useApp';
import { Button, IconButton } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { layout } from './layout';
import { Notice } from './Notice';
import { Title } from './Page';

interface Props {
  title: string;
  kind: DraftKind;
  addLabel: string;
  /** With nothing in it for a new record, or with a draft's own place. */
  openEditor(place: Omit<DraftSlot, 'kind'>): void;
  /** Given while there are no records. */
  empty: { icon: IconName; headline: string; text: string } | false;
  /** More actions, shown under the empty state's own or under the title. */
  children?: ReactNode;
}

/** Points to a draft that was kept, or left when the app closed, so that none lingers unseen. */
function DraftNotice({
  kind,
  openEditor,
}: Pick<Props, 'kind' | 'openEditor'>): ReactElement | null {
  const slot = useAppState(
    useShallow(
      ({ drafts }) => Object.values(drafts).find((draft) => draft.slot.kind === kind)?.slot,
    ),
  );
  if (!slot) return null;
  const { recordId, promptId } = slot;
  return (
    <Notice icon="create-outline" text={`You have an unsaved ${kind}.`}>
      <Button
        label="Open the draft"
        kind="text"
        onPress={() => openEditor({ recordId, promptId })}
      />
    </Notice>
  );
}

/** The top of My List, Penance and the Journal. */
export function CollectionHeader(props: Props): ReactElement {
  const { title, kind, addLabel, openEditor, empty, children } = props;
  const add = (): void => openEditor({});
  return (
    <View style={layout.stack}>
      <Title
        title={title}
        action={!empty && <IconButton label={addLabel} icon="add" onPress={add} />}
      />
      <DraftNotice kind={kind} openEditor={openEditor} />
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
