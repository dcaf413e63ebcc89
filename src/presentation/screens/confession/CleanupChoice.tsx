import type { ReactElement } from 'react';

import { selectRetention } from '@/application/selectors';
import type { CleanupRow, ReasonToStay } from '@/domain/cleanup';
import type { Cleanup } from '@/domain/confession';
import { RETENTIONS, retentionWhenKeeping } from '@/domain/retention';
import { countWithNoun, numeral } from '@/domain/wording';

import { Group } from '../../components/Group';
import { ChoiceRow, Row } from '../../components/Row';
import { useAppState } from '../../hooks/useApp';

const WHY: Record<ReasonToStay, [one: string, many: (count: string) => string]> = {
  chosen: ['1 item stays, as you chose.', (count) => `${count} items stay, as you chose.`],
  changedAfterTheDay: [
    '1 item stays, as it was written or changed after that day.',
    (count) => `${count} items stay, as they were written or changed after that day.`,
  ],
  changedSinceTheDraft: [
    '1 item stays, as it was written or changed since this draft was begun.',
    (count) => `${count} items stay, as they were written or changed since this draft was begun.`,
  ],
};

function whySomeStay(rows: CleanupRow[]): string {
  return Object.entries(WHY)
    .flatMap(([reason, [one, many]]) => {
      const count = rows.filter(({ stays }) => stays === reason).length;
      return count === 0 ? [] : [count === 1 ? one : many(numeral(count))];
    })
    .join(' ');
}

interface Props {
  rows: CleanupRow[];
  cleanup: Cleanup;
  onChange(cleanup: Cleanup): void;
  onChooseSome(): void;
}

export function CleanupChoice(props: Props): ReactElement | null {
  const { rows, cleanup, onChange, onChooseSome } = props;
  const inForce = useAppState(selectRetention);
  const keeping = retentionWhenKeeping(inForce);
  if (rows.length === 0) return null;

  const caption = `Your list (${countWithNoun(rows.length, 'item')})`;
  const some = (
    <Row
      label="Keep some for next time"
      detail={whySomeStay(rows) || undefined}
      onPress={onChooseSome}
    />
  );
  if (rows.every(({ stays }) => stays)) return <Group caption={caption}>{some}</Group>;
  return (
    <Group radio caption={caption} lastRow={some}>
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
