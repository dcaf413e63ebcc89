import { useState, type ReactElement } from 'react';

import { selectWhyListIsFull } from '@/application/selectors';
import { SECTIONS } from '@/content/examination';
import type { DraftSlot } from '@/domain/draft';
import { ITEM_TEXT, type ItemForm } from '@/domain/list';

import { FormPage } from '../../components/form/FormPage';
import { WithStored } from '../../components/form/WithStored';
import { Footnote, Notice, Problem } from '../../components/Notice';
import { Page } from '../../components/Page';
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
      {question && (
        <>
          <Notice icon="compass-outline" text={question} />
          <Footnote>Write it as you will say it. The question will not appear with it.</Footnote>
        </>
      )}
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
  const { list, memory } = useApp();
  const { recordId, draftId, draftDay, promptId = null, addedInModeOn } = params;
  const [whyFull] = useState(() => selectWhyListIsFull(memory.getState(), draftId));
  const blank = { text: '', promptId, addedInModeOn };
  if (recordId) {
    return (
      <WithStored title="Edit item" params={{ recordId, draftId }} blank={blank} read={list.read}>
        {(stored) => <ItemEditor params={params} initial={stored} />}
      </WithStored>
    );
  }
  if (!whyFull || draftDay) return <ItemEditor params={params} initial={blank} />;
  return (
    <Page back title="New item">
      <Problem text={whyFull} />
    </Page>
  );
}
