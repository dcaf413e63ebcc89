import type { ReactElement } from 'react';

import { penanceForm } from '@/domain/penanceForm';

import { FormPage } from '../../components/FormPage';
import { useApp, useAppState } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';
import type { ScreenProps } from '../../navigation/routes';
import { PenanceFields } from './PenanceFields';

export function PenanceEditorScreen({ route }: ScreenProps<'PenanceEditor'>): ReactElement {
  const { penance: actions } = useApp();
  const { recordId } = route.params;
  const stored = useAppState((state) => state.penances.find(({ id }) => id === recordId));
  const slot = { kind: 'penance', recordId } as const;
  const editor = useEditor(slot, penanceForm(stored));

  return (
    <FormPage
      title={recordId ? 'Edit penance' : 'New penance'}
      editor={editor}
      onSave={() => editor.finish((form) => actions.save(slot, form))}
    >
      <PenanceFields offersUnlock editor={editor} stored={stored} caption="Prayers" />
    </FormPage>
  );
}
