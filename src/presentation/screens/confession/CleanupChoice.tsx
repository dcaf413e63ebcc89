import type { ReactElement } from 'react';

import { selectRetention } from '@/application/selectors';
import type { Cleanup } from '@/domain/confession';
import { RETENTIONS, retentionWhenKeeping } from '@/domain/retention';
import { countWithNoun } from '@/domain/wording';

import { Group } from '../../components/Group';
import { Footnote } from '../../components/Notice';
import { ChoiceRow } from '../../components/Row';
import { useAppState } from '../../hooks/useApp';

interface Props {
  cleanup: Cleanup;
  /** How many items were written by the confirmed day, and how many after it. */
  covered: number;
  later: number;
  onChange(cleanup: Cleanup): void;
}

export function CleanupChoice({ cleanup, covered, later, onChange }: Props): ReactElement | null {
  const inForce = useAppState(selectRetention);
  const keeping = retentionWhenKeeping(inForce);
  const note =
    later > 0
      ? `${countWithNoun(later, 'item')} written after that day will stay on your list.`
      : null;

  if (covered === 0) return note ? <Footnote>{note}</Footnote> : null;
  return (
    <Group radio caption={`Your list (${countWithNoun(covered, 'item')})`} note={note}>
      <ChoiceRow
        label="Delete list now"
        chosen={cleanup === 'delete'}
        onPress={() => onChange('delete')}
      />
      <ChoiceRow
        label={RETENTIONS[keeping].label}
        detail={keeping === inForce ? undefined : 'Choosing this also changes your setting'}
        chosen={cleanup === 'keep'}
        onPress={() => onChange('keep')}
      />
    </Group>
  );
}
