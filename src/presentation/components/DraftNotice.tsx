import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { DraftKind, DraftSlot } from '@/domain/draft';

import { useAppState } from '../hooks/useApp';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  kind: DraftKind;
  text: string;
  onOpen(place: Omit<DraftSlot, 'kind'>): void;
}

/** Points to a draft that was kept, or left when the app closed, so that none lingers unseen. */
export function DraftNotice({ kind, text, onOpen }: Props): ReactElement | null {
  const slot = useAppState(
    useShallow(
      ({ drafts }) => Object.values(drafts).find((draft) => draft.slot.kind === kind)?.slot,
    ),
  );
  if (!slot) return null;
  const { recordId, promptId } = slot;
  return (
    <Notice icon="create-outline" text={text}>
      <Button label="Open the draft" kind="text" onPress={() => onOpen({ recordId, promptId })} />
    </Notice>
  );
}
