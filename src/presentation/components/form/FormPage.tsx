import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { isUnderWay } from '@/application/actions/drafts';
import type { Day } from '@/domain/day';
import type { DraftSlot } from '@/domain/draft';

import { useAppState } from '../../hooks/useApp';
import { useMoveOn } from '../../hooks/useEditor';
import { Button } from '../Button';
import { layout } from '../layout';
import { Problem } from '../Notice';
import { Page } from '../Page';
import { RepairNotice } from '../Repair';
import { DraftNotices, ResumedNotice } from './DraftNotices';
import { FieldsPage, type FieldsPageProps } from './FieldsPage';
import { LeaveGuard } from './LeaveGuard';

interface Props extends Omit<FieldsPageProps, 'footer'> {
  editor: { slot: DraftSlot; draftDay?: Day };
  onSave(): void;
  /** Where a finished Save leads, if not back. */
  onSaved?(): void;
  /** What Save will do, where that needs saying. */
  consequence?: ReactNode;
}

function Outcome({ id, consequence }: { id: string; consequence: ReactNode }): ReactNode {
  const problem = useAppState(({ submissions, draftProblems }) => {
    const submission = submissions[id];
    return typeof submission === 'string' ? null : (submission?.problem ?? draftProblems[id]);
  });
  return problem ? <Problem text={problem} /> : consequence;
}

function SaveButton({ id, onSave }: { id: string; onSave(): void }): ReactElement {
  const busy = useAppState((state) => isUnderWay(state.submissions[id]));
  return <Button label="Save" aria-busy={busy} style={layout.grow} onPress={onSave} />;
}

/** Only its small parts follow a save, so that the form is not redrawn while the write waits. */
export function FormPage(props: Props): ReactElement {
  const { editor, onSave, onSaved, consequence, children, ...title } = props;
  const { id, kind, recordId } = editor.slot;
  const navigation = useNavigation();
  const recordIsGone = useAppState(
    ({ deletedIds, submissions }) => deletedIds.has(recordId ?? id) && !isUnderWay(submissions[id]),
  );
  useMoveOn(id, onSaved);

  if (recordIsGone) {
    return (
      <Page back title={title.title}>
        <Problem text="The time for keeping this ended while it was open, so it has been deleted." />
      </Page>
    );
  }

  const footer = (
    <>
      <LeaveGuard draftId={id} />
      <Outcome id={id} consequence={consequence} />
      <View style={layout.wrap}>
        <Button label="Cancel" kind="tinted" style={layout.grow} onPress={navigation.goBack} />
        <SaveButton id={id} onSave={onSave} />
      </View>
    </>
  );
  return (
    <FieldsPage {...title} footer={footer}>
      <RepairNotice />
      {editor.draftDay ? (
        <ResumedNotice draftId={id} day={editor.draftDay} />
      ) : (
        <DraftNotices kind={kind} beside={editor.slot} />
      )}
      {children}
    </FieldsPage>
  );
}
