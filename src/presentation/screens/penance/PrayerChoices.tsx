import { useState, type ReactElement } from 'react';

import { PRAYERS } from '@/content/penancePrayers';
import { bookCovering, withPrayerCount, type PrayerCounts } from '@/domain/prayers';

import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useScreenMemory } from '../../hooks/useScreenMemory';
import { PrayerCounter } from './PrayerCounter';

interface Props {
  caption: string;
  counts: PrayerCounts;
  onChange(counts: PrayerCounts): void;
}

export function PrayerChoices({ caption, counts, onChange }: Props): ReactElement {
  const choices = bookCovering(PRAYERS, counts).filter(({ offered }) => offered !== 'onlyInSets');
  const remembered = useScreenMemory<boolean>('morePrayers');
  const [showsAll, setShowsAll] = useState(
    () => !!remembered.get() || choices.some(({ id, offered }) => !offered && counts[id]),
  );

  return (
    <Group caption={caption}>
      {choices
        .filter(({ offered }) => offered || showsAll)
        .map(({ id, name }) => (
          <PrayerCounter
            key={id}
            name={name}
            count={counts[id] ?? 0}
            onChange={(count) => onChange(withPrayerCount(counts, id, count))}
          />
        ))}
      {!showsAll && (
        <Row
          label="More prayers"
          tone="primary"
          trailing={<Icon name="chevron-down" size={18} />}
          onPress={() => setShowsAll(remembered.set(true))}
        />
      )}
    </Group>
  );
}
