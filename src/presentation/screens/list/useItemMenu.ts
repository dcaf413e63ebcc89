import { selectIsLeftForNextTime, selectItemName, selectListRows } from '@/application/selectors';

import { useAsk, useConfirm, type Option } from '../../components/sheet/useAsk';
import { useApp } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';

/** For an active item, a confessed one or an unfinished one, whichever the id is by then. */
export function useItemMenu(
  id: string,
  name: string,
): Record<'open' | 'confirmDelete', () => void> {
  const { list, memory, showToast } = useApp();
  const open = useOpen();
  const ask = useAsk();
  const confirm = useConfirm();

  const confirmDelete = (): void =>
    confirm({ title: `Delete ${selectItemName(memory.getState(), id)}?` }, () => list.remove(id));

  function choices(): Option[] {
    const state = memory.getState();
    const unfinished = state.drafts[id];
    const edit = unfinished
      ? { label: 'Open the draft', onChosen: () => open.draft(unfinished) }
      : { label: 'Edit', onChosen: () => open.editor('item', { recordId: id }) };
    const rows = selectListRows(state);
    const index = rows.findIndex((row) => row.id === id);
    if (index < 0) {
      const say = (): void => showToast(`It is back on your list, as item ${rows.length + 1}.`);
      return [edit, { label: 'Put back on my list', onChosen: () => list.putBack(id).then(say) }];
    }
    function move(label: string, to: number): Option[] {
      const say = (): void => showToast(`It is now item ${to + 1}.`);
      return rows[to] ? [{ label, onChosen: () => list.move(id, to).then(say) }] : [];
    }
    const unmark = {
      label: 'Take off “Left for next time”',
      onChosen: () => list.leaveForNextTime(id, false),
    };
    const moves = [...move('Move up', index - 1), ...move('Move down', index + 1)];
    return selectIsLeftForNextTime(state, id) ? [edit, unmark, ...moves] : [edit, ...moves];
  }

  const remove: Option = { label: 'Delete', kind: 'danger', onChosen: confirmDelete };
  return { confirmDelete, open: () => ask({ title: name, options: [...choices(), remove] }) };
}
