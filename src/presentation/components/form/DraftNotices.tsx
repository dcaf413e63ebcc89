import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { selectItemName } from '@/application/selectors';
import type { State } from '@/application/state';
import type { Day } from '@/domain/day';
import { isUnfinishedItem, type Draft, type DraftKind, type DraftSlot } from '@/domain/draft';

import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { useOpen } from '../../navigation/useOpen';
import { Button } from '../Button';
import { layout } from '../layout';
import { Notice } from '../Notice';
import { useConfirm } from '../sheet/useAsk';

function unsavedThing({ kind, recordId }: Draft, state: State): string {
  if (kind === 'confession') return 'unsaved notes from After Confession on';
  if (!recordId || kind === 'estimate') return `an unsaved ${kind} from`;
  const names = { item: selectItemName(state, recordId), entry: 'an entry', penance: 'a penance' };
  return `unsaved changes to ${names[kind]}, from`;
}

function DiscardButton({ discard }: { discard(): Promise<void> }): ReactElement {
  const confirm = useConfirm();
  const onPress = (): void => confirm({ title: 'Discard this draft?', action: 'Discard' }, discard);
  return <Button label="Discard the draft" kind="danger" style={layout.grow} onPress={onPress} />;
}

function WaitingDraft({ draft, inEditor }: { draft: Draft; inEditor: boolean }): ReactElement {
  const { drafts } = useApp();
  const open = useOpen();
  const thing = useAppState((state) => unsavedThing(draft, state));
  const text = `You have ${thing} ${useDateWords().inFull(draft.changedOn)}.`;
  return (
    <Notice icon="create-outline" text={text}>
      <View style={layout.wrap}>
        <Button
          label="Open the draft"
          kind="text"
          style={layout.grow}
          onPress={() => open.draft(draft, inEditor ? 'instead' : 'over')}
        />
        <DiscardButton discard={() => drafts.discard(draft.id)} />
      </View>
    </Notice>
  );
}

interface Props {
  kind: DraftKind;
  /** In an editor for a new record, the other drafts of new ones are mentioned. */
  beside?: DraftSlot;
}

/** Points to drafts without showing them. An unfinished item is a row of the list instead. */
export function DraftNotices({ kind, beside }: Props): ReactNode {
  const isWaiting = (draft: Draft): boolean =>
    draft.kind === kind &&
    !isUnfinishedItem(draft) &&
    (!beside || (draft.id !== beside.id && draft.recordId === beside.recordId));
  const waiting = useAppState(useShallow(({ drafts }) => Object.values(drafts).filter(isWaiting)));
  return waiting.map((draft) => <WaitingDraft key={draft.id} draft={draft} inEditor={!!beside} />);
}

/** Heads an editor whose draft has been resumed. Discarding it leaves the editor as if new. */
export function ResumedNotice({ draftId, day }: { draftId: string; day: Day }): ReactElement {
  const { drafts } = useApp();
  const navigation = useNavigation();
  async function discard(): Promise<void> {
    await drafts.discard(draftId);
    navigation.setParams({ draftDay: undefined } as never);
  }
  return (
    <Notice icon="create-outline" text={`This is a draft from ${useDateWords().inFull(day)}.`}>
      <DiscardButton discard={discard} />
    </Notice>
  );
}

export function DamagedDraftNotice(): ReactElement {
  const { drafts } = useApp();
  return (
    <Notice
      icon="alert-circle-outline"
      text="An unsaved draft is damaged and cannot be opened. Your saved notes are not affected."
    >
      <DiscardButton discard={drafts.discardDamaged} />
    </Notice>
  );
}
