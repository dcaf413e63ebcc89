import { memo, type ReactElement } from 'react';

import { selectRevealed } from '@/application/actions/reveal';
import type { MaskedRecord } from '@/application/state';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useApp, useAppState } from '../hooks/useApp';
import { RowFace, type RowLooks } from './RowFace';

/** Holds no words until tapped: they are read from the database then, and dropped on masking. */
export const MaskedRow = memo(function MaskedRow(props: MaskedRecord & RowLooks): ReactElement {
  const { screen, id, ...looks } = props;
  const { reveal, attempt } = useApp();
  const revealed = useAppState((state) => selectRevealed(state, props));
  useAnnouncement(revealed?.text);
  const toggle = (): void => void attempt(reveal.toggle({ screen, id }));
  return <RowFace {...looks} words={revealed?.text} cue={revealed} onPress={toggle} />;
});
