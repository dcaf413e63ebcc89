import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { draftKey } from '@/domain/draft';

import { useAppState } from '../hooks/useApp';
import type { EditorStatus } from '../hooks/useEditor';
import { Button } from './Button';
import { layout } from './layout';
import { LeaveGuard } from './LeaveGuard';
import { Problem } from './Notice';
import { Page, type PageProps } from './Page';

interface Props extends Omit<PageProps, 'footer'> {
  editor: EditorStatus;
  onSave(): void;
  /** What Save will do, where that needs saying. */
  consequence?: ReactNode;
}

function Outcome({ editor, consequence }: Pick<Props, 'editor' | 'consequence'>): ReactNode {
  const draftProblem = useAppState((state) => state.draftProblems[draftKey(editor.slot)]);
  const problem = useStore(editor.progress, (now) => !now.busy && (now.problem ?? draftProblem));
  return problem ? <Problem text={problem} /> : consequence;
}

function SaveButton({ editor, onSave }: Pick<Props, 'editor' | 'onSave'>): ReactElement {
  const { busy } = useStore(editor.progress);
  return <Button label="Save" aria-busy={busy} style={layout.grow} onPress={onSave} />;
}

/** Only its small parts follow a save, so that the form is not redrawn while the write waits. */
export function FormPage({ editor, onSave, consequence, ...page }: Props): ReactElement {
  const navigation = useNavigation();
  const footer = (
    <>
      <LeaveGuard slot={editor.slot} progress={editor.progress} />
      <Outcome editor={editor} consequence={consequence} />
      <View style={layout.wrap}>
        <Button label="Cancel" kind="tinted" style={layout.grow} onPress={navigation.goBack} />
        <SaveButton editor={editor} onSave={onSave} />
      </View>
    </>
  );
  return <Page {...page} footer={footer} />;
}
