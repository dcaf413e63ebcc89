import type { ReactElement } from 'react';

import { ENTRY_BODY, ENTRY_TITLE, type EntryForm } from '@/domain/journal';

import { Button } from '../../components/Button';
import { FormPage } from '../../components/form/FormPage';
import { useConfirm } from '../../components/sheet/useAsk';
import { TextField } from '../../components/TextField';
import { WithStored } from '../../components/form/WithStored';
import { useApp } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';
import type { EditorParams, ScreenProps } from '../../navigation/routes';

const BLANK = { title: '', body: '' };

function DeleteEntry({ onConfirmed }: { onConfirmed(): unknown }): ReactElement {
  const confirm = useConfirm();
  const onPress = (): void => confirm({ title: 'Delete this entry?' }, onConfirmed);
  return <Button label="Delete entry" kind="danger" onPress={onPress} />;
}

function EntryEditor(props: { params: EditorParams; initial: EntryForm }): ReactElement {
  const { recordId } = props.params;
  const { journal } = useApp();
  const editor = useEditor('entry', props.params, props.initial);

  return (
    <FormPage
      title={recordId ? 'Edit entry' : 'New entry'}
      editor={editor}
      onSave={() => editor.finish(journal.save)}
    >
      <TextField
        label="Title (optional)"
        rule={ENTRY_TITLE}
        value={editor.form.title}
        onChange={(title) => editor.update({ title })}
      />
      <TextField
        label="Entry"
        height="page"
        rule={ENTRY_BODY}
        value={editor.form.body}
        onChange={(body) => editor.update({ body })}
      />
      {recordId && (
        <DeleteEntry onConfirmed={() => editor.finish(() => journal.remove(recordId))} />
      )}
    </FormPage>
  );
}

export function EntryEditorScreen({ route, navigation }: ScreenProps<'EntryEditor'>): ReactElement {
  const { journal } = useApp();
  const { params } = route;
  const { recordId } = params;
  if (!recordId) return <EntryEditor params={params} initial={BLANK} />;
  const remove = (): Promise<void> => journal.remove(recordId).then(navigation.goBack);
  return (
    <WithStored
      title="Edit entry"
      params={{ ...params, recordId }}
      blank={BLANK}
      read={journal.read}
      ifUnreadable={<DeleteEntry onConfirmed={remove} />}
    >
      {(stored) => <EntryEditor params={params} initial={stored} />}
    </WithStored>
  );
}
