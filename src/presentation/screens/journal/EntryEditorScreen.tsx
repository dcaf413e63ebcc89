import type { ReactElement } from 'react';

import { ENTRY_BODY, ENTRY_TITLE, type EntryForm } from '@/domain/journal';

import { Button } from '../../components/Button';
import { FormPage } from '../../components/FormPage';
import { useConfirmDelete } from '../../components/sheet/useAsk';
import { TextField } from '../../components/TextField';
import { WithStored } from '../../components/WithStored';
import { useApp } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';
import type { ScreenProps } from '../../navigation/routes';

function EntryEditor(props: { recordId?: string; initial: EntryForm }): ReactElement {
  const { recordId, initial } = props;
  const { journal } = useApp();
  const confirm = useConfirmDelete();
  const slot = { kind: 'entry', recordId } as const;
  const editor = useEditor(slot, initial);

  async function remove(id: string): Promise<void> {
    if (await confirm('entry')) editor.finish(() => journal.remove(id));
  }

  return (
    <FormPage
      title={recordId ? 'Edit entry' : 'New entry'}
      editor={editor}
      onSave={() => editor.finish((form) => journal.save(slot, form))}
    >
      <TextField
        label="Title (optional)"
        rule={ENTRY_TITLE}
        value={editor.form.title}
        onChange={(title) => editor.update({ title })}
      />
      <TextField
        label="Entry"
        height="tall"
        rule={ENTRY_BODY}
        value={editor.form.body}
        onChange={(body) => editor.update({ body })}
      />
      {recordId && <Button label="Delete entry" kind="danger" onPress={() => remove(recordId)} />}
    </FormPage>
  );
}

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>): ReactElement {
  const { journal } = useApp();
  const { recordId } = route.params;
  if (!recordId) return <EntryEditor initial={{ title: '', body: '' }} />;
  return (
    <WithStored title="Edit entry" id={recordId} read={journal.read}>
      {(stored) => <EntryEditor recordId={recordId} initial={stored} />}
    </WithStored>
  );
}
