import type { ReactElement } from 'react';

import { SECTIONS } from '@/content/examination';
import type { DraftSlot } from '@/domain/draft';
import { ITEM_TEXT, type ItemForm } from '@/domain/list';

import { FormPage } from '../../components/form/FormPage';
import { WithStored } from '../../components/form/WithStored';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useApp } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';
import type { EditorParams, ScreenProps } from '../../navigation/routes';

function questionOf(promptId: string | null): string | undefined {
  return SECTIONS.flatMap(({ prompts }) => prompts).find(({ id }) => id === promptId)?.text;
}

function ItemEditor(props: { params: EditorParams; initial: ItemForm }): ReactElement {
  const { recordId, night } = props.params;
  const { list, showToast } = useApp();
  const editor = useEditor('item', props.params, props.initial);
  const question = !recordId && editor.form.promptId && questionOf(editor.form.promptId);

  async function save(slot: DraftSlot<'item'>, form: ItemForm): Promise<void> {
    await list.save(slot, form);
    if (!recordId && !night) showToast('Added to your list.');
  }

  return (
    <FormPage
      title={recordId ? 'Edit item' : 'New item'}
      intro="A few words are enough. They stay hidden until you tap them."
      editor={editor}
      onSave={() => editor.finish(save)}
    >
      {question && <Notice icon="compass-outline" text={question} />}
      <TextField
        autoFocus
        label="In your own words"
        height="tall"
        rule={ITEM_TEXT}
        value={editor.form.text}
        onChange={(text) => editor.update({ text })}
      />
    </FormPage>
  );
}

export function ItemEditorScreen({ route: { params } }: ScreenProps<'ItemEditor'>): ReactElement {
  const { list } = useApp();
  const { recordId, promptId = null } = params;
  if (!recordId) return <ItemEditor params={params} initial={{ text: '', promptId }} />;
  return (
    <WithStored title="Edit item" id={recordId} read={list.read}>
      {(stored) => <ItemEditor params={params} initial={stored} />}
    </WithStored>
  );
}
