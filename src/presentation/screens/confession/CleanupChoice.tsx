import type { ReactElement } from 'react';

import { selectRetention } from '@/application/selectors';
import type { CleanupRow } from '@/domain/cleanup';
import type { Cleanup } from '@/domain/confession';
import { RETENTIONS, retentionWhenKeeping } from '@/domain/retention';
import { countWithNoun } from '@/domain/wording';

import { Group } from '../../components/Group';
import { ChoiceRow, Row } from '../../components/Row';
import { useAppState } from '../../hooks/useApp';
import { WHY_IT_STAYS } from './whyItStays';

const ALSO_LATER = 'Later lists will be kept for 7 days too, until you change this in Settings';

function whySomeStay(rows: CleanupRow[]): string {
  return Object.entries(WHY_IT_STAYS)
    .flatMap(([reason, why]) => {
      const count = rows.filter(({ reasonToStay }) => reasonToStay === reason).length;
      const staying = countWithNoun(count, 'item stays', 'items stay');
      return count === 0 ? [] : [`${staying}: ${why.charAt(0).toLowerCase()}${why.slice(1)}.`];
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
      label="Leave some for next time"
      detail={whySomeStay(rows) || undefined}
      onPress={onChooseSome}
    />
  );
  if (rows.every(({ reasonToStay }) => reasonToStay))
    return <Group caption={caption}>{some}</Group>;
  return (
    <Group radio caption={caption} lastRow={some}>
      <ChoiceRow
        label="Delete list now"
        chosen={cleanup === 'delete'}
        onPress={() => onChange('delete')}
      />
      <ChoiceRow
        label={RETENTIONS[keeping].label}
        detail={keeping === inForce ? undefined : ALSO_LATER}
        chosen={cleanup === 'keep'}
        onPress={() => onChange('keep')}
      />
    </Group>
  );
}
