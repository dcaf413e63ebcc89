import { useMemo } from 'react';

import { cleanupFacts, selectRetention } from '@/application/selectors';
import { planCleanup, type CleanupRow } from '@/domain/cleanup';
import { confessionForm } from '@/domain/confession';

import { useAppState } from '../../hooks/useApp';
import { useEditor, type Editor } from '../../hooks/useEditor';
import type { Routes } from '../../navigation/routes';

/** After Confession and "Keep some for next time" are two screens of one form. */
export function useConfessionEditor(params: Routes['AfterConfession']): {
  editor: Editor<'confession'>;
  rows: CleanupRow[];
} {
  const { openedOn, origin, draftId, draftDay } = params;
  const retention = useAppState(selectRetention);
  const editor = useEditor('confession', params, confessionForm(openedOn, origin, retention));
  const active = useAppState((state) => state.active);
  const drafts = useAppState((state) => state.drafts);
  const now = useAppState((state) => state.now);
  const { form } = editor;
  const rows = useMemo(
    () => planCleanup(form, cleanupFacts({ active, drafts, now }, draftDay ? draftId : null)),
    [form, active, drafts, now, draftDay, draftId],
  );
  return { editor, rows };
}
