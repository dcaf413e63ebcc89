import type { ReactElement } from 'react';

import type { DraftSlot } from '@/domain/draft';
import { ITEM_TEXT, type ItemForm } from '@/domain/list';

import { FormPage } from '../../components/FormPage';
import { TextField } from '../../components/TextField';
import { WithStored } from '../../components/WithStored';
import { useApp } from '../../hooks/useApp';
import { useEditor } from '../../hooks/useEditor';
import type { ScreenProps } from '../../navigation/routes';

function ItemEditor(props: { slot: DraftSlot<'item'>; initial: ItemForm }): ReactElement {
  const { slot, initial } = props;
  const { list, showNotice } = useApp();
  const editor = useEditor(slot, initial);

  async function save(form: ItemForm): Promise<void> {
    await list.save(slot, form);
    if (!slot.recordId) showNotice('Added to your list');
  }

  return (
    <FormPage
      title={slot.recordId ? 'Edit item' : 'New item'}
      intro="A few words are enough. They stay hidden until you tap them."
      editor={editor}
      onSave={() => editor.finish(save)}
    >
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

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { list } = useApp();
  const { recordId, promptId } = route.params;
  const slot = { kind: 'item', recordId, promptId } as const;
  if (!recordId)
    return <ItemEditor slot={slot} initial={{ text: '', promptId: promptId ?? null }} />;
  return (
    <WithStored title="Edit item" id={recordId} read={list.read}>
      {(stored) => <ItemEditor slot={slot} initial={stored} />}
    </WithStored>
  );
}
