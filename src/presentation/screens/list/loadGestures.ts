import { ArrangeableList } from './ArrangeableList';

/** With Metro's inline requires, the module and its libraries are first evaluated by this call. */
export const loadGestures = async (): Promise<typeof ArrangeableList> => ArrangeableList;
