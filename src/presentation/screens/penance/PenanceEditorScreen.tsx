import type { ReactElement } from 'react';

import { marksDroppedBy, penanceForm } from '@/domain/penanceForm';
import { countWithNoun } from '@/domain/wording';

import { FormPage } from '../../components/form/FormPage';
import { useConfirm } from '../../components/sheet/useAsk';
import { useApp, useAppState } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';
import type { ScreenProps } from '../../navigation/routes';
import { PenanceFields } from './PenanceFields';

export function PenanceEditorScreen({ route }: ScreenProps<'PenanceEditor'>): ReactElement {
  const { penance: actions } = useApp();
  const confirm = useConfirm();
  const { recordId, givenOn, atReminder, night } = route.params;
  const stored = useAppState((state) => state.penances.find(({ id }) => id === recordId));
  const editor = useEditor('penance', route.params, { ...penanceForm(stored), givenOn });

  async function save(): Promise<void> {
    const dropped = stored ? marksDroppedBy(editor.form, stored) : 0;
    const question = {
      title: 'Turn “Each day” off?',
      message: `This drops the ${countWithNoun(dropped, 'day')} that you have marked.`,
      action: 'Turn off and drop the marks',
    };
    if (dropped > 0 && !(await confirm(question))) return;
    editor.finish(actions.save);
  }

  return (
    <FormPage title={recordId ? 'Edit penance' : 'New penance'} editor={editor} onSave={save}>
      <PenanceFields
        editor={editor}
        stored={stored}
        caption="Prayers"
        offersUnlock={!givenOn && !night}
        atReminder={atReminder}
      />
    </FormPage>
  );
}
