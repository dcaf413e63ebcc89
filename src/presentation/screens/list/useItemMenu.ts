import { useNavigation } from '@react-navigation/native';

import { useAsk, useConfirmDelete, type Option } from '../../components/sheet/useAsk';
import { useApp } from '../../hooks/useApp';

interface ItemMenu {
  open(): void;
  confirmDelete(): Promise<void>;
}

/** `index` is the item's place among the active ones. A kept item has none, and cannot move. */
export function useItemMenu(id: string, name: string, index?: number): ItemMenu {
  const { list, memory, attempt, showNotice } = useApp();
  const { navigate } = useNavigation();
  const ask = useAsk();
  const confirm = useConfirmDelete();

  async function confirmDelete(): Promise<void> {
    if (await confirm('item')) await attempt(list.remove(id));
  }

  function move(label: string, by: number): Option[] {
    if (index === undefined || !memory.getState().active[index + by]) return [];
    const done = (): void => showNotice(`Moved to place ${index + by + 1}`);
    return [{ label, onChosen: () => attempt(list.move(id, index + by).then(done)) }];
  }

  return {
    confirmDelete,
    open: () =>
      ask({
        title: name,
        options: [
          { label: 'Edit', onChosen: () => navigate('ItemEditor', { recordId: id }) },
          ...move('Move up', -1),
          ...move('Move down', 1),
          { label: 'Delete', kind: 'danger', onChosen: confirmDelete },
        ],
      }),
  };
}
