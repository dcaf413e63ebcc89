import { selectIsLeftForNextTime, selectItemName, selectListRows } from '@/application/selectors';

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
    const title = `Delete ${selectItemName(memory.getState(), id)}?`;
    if (await confirm(title)) await attempt(list.remove(id));
  }

  const saying = (done: string, work: Promise<void>): Promise<void> =>
    attempt(work.then(() => showToast(done)));

  function choices(): Option[] {
    const state = memory.getState();
    const unfinished = state.drafts[id];
    const edit = unfinished
      ? { label: 'Open the draft', onChosen: () => open.draft(unfinished) }
      : { label: 'Edit', onChosen: () => open.editor('item', { recordId: id }) };
    const rows = selectListRows(state);
    const index = rows.findIndex((row) => row.id === id);
    if (index < 0) {
      const done = `It is back on your list, as item ${rows.length + 1}.`;
      return [
        edit,
        { label: 'Put back on my list', onChosen: () => saying(done, list.putBack(id)) },
      ];
    }
    function move(label: string, to: number): Option[] {
      const done = `It is now item ${to + 1}.`;
      return rows[to] ? [{ label, onChosen: () => saying(done, list.move(id, to)) }] : [];
    }
    const unmark = {
      label: 'Take off “Left for next time”',
      onChosen: () => attempt(list.leaveForNextTime(id, false)),
    };
    const moves = [...move('Move up', index - 1), ...move('Move down', index + 1)];
    return selectIsLeftForNextTime(state, id) ? [edit, unmark, ...moves] : [edit, ...moves];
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
