import type { ReactElement } from 'react';

import type { DraftKind, DraftSlot } from '@/domain/draft';

import { useAppState } from '../hooks/useApp';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  kind: DraftKind;
  onOpen(slot: DraftSlot): void;
}

/** Points to a draft left behind when the app was closed, so that none lingers unseen. */
export function DraftNotice({ kind, onOpen }: Props): ReactElement | null {
  const slot = useAppState((state) => {
    const draft = Object.values(state.drafts).find((candidate) => candidate.slot.kind === kind);
    return draft && JSON.stringify(draft.slot);
  });
  if (!slot) return null;
  return (
    <Notice icon="create-outline" text={`You have an unsaved ${kind}.`}>
      <Button label="Open the draft" kind="text" onPress={() => onOpen(JSON.parse(slot))} />
    </Notice>
  );
}
