import { selectCleanupFacts } from '@/application/selectors';
import { planCleanup, type CleanupRow } from '@/domain/cleanup';

import { useApp, useAppState } from '../../hooks/useApp';
import { useEditor, type Editor } from '../../hooks/useEditor';
import type { Routes } from '../../navigation/routes';

/** After Confession and "Leave some for next time" are two screens of one form. */
export function useConfessionEditor(params: Routes['AfterConfession']): {
  editor: Editor<'confession'>;
  rows: CleanupRow[];
} {
  const { memory } = useApp();
  const editor = useEditor('confession', params, params.initialForm);
  // Until Save, nothing else about the list can change while this form is in front.
  useAppState((state) => state.itemMarks);
  useAppState((state) => state.unreadableIds);
  useAppState((state) => state.now);
  return { editor, rows: planCleanup(editor.form, selectCleanupFacts(memory.getState())) };
}
