import { useAsk, useConfirmDelete, type Option } from '../../components/sheet/useAsk';
import { useApp } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';

interface ItemMenu {
  open(): void;
  confirmDelete(): Promise<void>;
}

/** For an active item, a confessed one or an unfinished one, whichever the id is by then. */
export function useItemMenu(id: string, name: string): ItemMenu {
  const { list, memory, attempt, showToast } = useApp();
  const open = useOpen();
  const ask = useAsk();
  const confirm = useConfirmDelete();

  async function confirmDelete(): Promise<void> {
    if (await confirm('Delete this item?')) await attempt(list.remove(id));
  }

  function choices(): Option[] {
    const { active, drafts } = memory.getState();
    const unfinished = drafts[id];
    if (unfinished) return [{ label: 'Open the draft', onChosen: () => open.draft(unfinished) }];

    const edit = { label: 'Edit', onChosen: () => open.editor('item', { recordId: id }) };
    const index = active.findIndex((item) => item.id === id);
    if (index < 0) {
      return [edit, { label: 'Put back on my list', onChosen: () => attempt(list.putBack(id)) }];
    }
    function move(label: string, to: number): Option[] {
      const done = (): void => showToast(`It is now item ${to + 1}.`);
      return active[to] ? [{ label, onChosen: () => attempt(list.move(id, to).then(done)) }] : [];
    }
    return [edit, ...move('Move up', index - 1), ...move('Move down', index + 1)];
  }

  return {
    confirmDelete,
    open: () =>
      ask({
        title: name,
        options: [...choices(), { label: 'Delete', kind: 'danger', onChosen: confirmDelete }],
      }),
  };
}
