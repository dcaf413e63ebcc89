import { useState, type ReactElement } from 'react';

import { daysDroppedBy, penanceForm, type PenanceForm } from '@/domain/penanceForm';
import { penanceDay } from '@/domain/penanceDay';
import { inOneHour } from '@/domain/reminderTime';
import { countWithNoun } from '@/domain/wording';

import { FormPage } from '../../components/form/FormPage';
import { useConfirm } from '../../components/sheet/useAsk';
import { useApp, useAppState } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';
import type { ScreenProps } from '../../navigation/routes';
import { PenanceFields } from './PenanceFields';

export function PenanceEditorScreen({ route }: ScreenProps<'PenanceEditor'>): ReactElement {
  const { penance: actions, memory } = useApp();
  const confirm = useConfirm();
  const { recordId, givenOn, atReminder, night } = route.params;
  const stored = useAppState((state) => state.penances.find(({ id }) => id === recordId));
  const editor = useEditor('penance', route.params, { ...penanceForm(stored), givenOn });
  const [offered] = useState(() => (atReminder ? inOneHour(memory.getState().now) : null));
  /** After "Another time", the stored time is never the one that is shown or saved. */
  const withTime = (form: PenanceForm): PenanceForm => ({
    ...form,
    newTime: form.newTime ?? offered,
  });

  function save(): void {
    const finish = (): void => editor.finish((slot, form) => actions.save(slot, withTime(form)));
    const dropped = stored && daysDroppedBy(editor.form, stored, penanceDay(memory.getState().now));
    if (!dropped) return finish();
    const message = `The app will forget the ${countWithNoun(dropped, 'day')} that you have done.`;
    const action = 'Turn off and clear the count';
    confirm({ title: 'Turn “Each day” off?', message, action }, finish);
  }

  return (
    <FormPage title={recordId ? 'Edit penance' : 'New penance'} editor={editor} onSave={save}>
      <PenanceFields
        editor={{ ...editor, form: withTime(editor.form) }}
        stored={stored}
        caption="Prayers"
        offersUnlock={!givenOn && !night}
        atReminder={atReminder}
      />
    </FormPage>
  );
}
