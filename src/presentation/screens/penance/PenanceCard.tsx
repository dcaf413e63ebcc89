import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectToday } from '@/application/selectors';
import { PRAYERS } from '@/content/penancePrayers';
import { isDaily, isOpen, type Penance } from '@/domain/penance';
import { prayersInWords } from '@/domain/prayers';
import { cutToLength } from '@/domain/text';

import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { space } from '../../theme/scales';
import { CardFoot } from './CardFoot';
import { CardMenu } from './CardMenu';
import { ReminderStatus } from './ReminderStatus';

const DAMAGED = 'This penance is damaged and cannot be read. You can delete it and write it again.';
const NAME_LENGTH = 40;

type Props = { penance: Penance; name: string };

function nameOf({ prayers, text, days }: Penance): string {
  const parts = [
    prayersInWords(PRAYERS, prayers),
    cutToLength(text, NAME_LENGTH),
    days > 1 && `each day for ${days} days`,
  ];
  return parts.filter(Boolean).join(', ') || 'A penance';
}

/** A name for each card's controls, with a number after any that repeats another. */
export function namedCards(penances: Penance[]): Props[] {
  const times = new Map<string, number>();
  return penances.map((penance) => {
    const name = nameOf(penance);
    const count = (times.get(name) ?? 0) + 1;
    times.set(name, count);
    return { penance, name: count > 1 ? `${name} (${count})` : name };
  });
}

export const PenanceCard = memo(function PenanceCard({ penance, name }: Props): ReactElement {
  const { text, days, daysDone, assignedOn, damaged } = penance;
  const dates = useDateWords();
  const today = useAppState(selectToday);
  const prayers = prayersInWords(PRAYERS, penance.prayers);
  const details = [
    !damaged && `Given ${dates.onPastDay(assignedOn, today)}`,
    isDaily(penance) &&
      (daysDone > 0 ? `${daysDone} of ${days} days done` : `Each day for ${days} days`),
  ];

  return (
    <Card>
      <View style={styles.top}>
        <View style={[layout.tight, styles.words]}>
          <Text variant={prayers ? 'heading' : 'label'} level={2}>
            {prayers || text || name}
          </Text>
          {prayers !== '' && text !== '' && <Text>{text}</Text>}
          <Text variant="detail" tone="dim">
            {details.filter(Boolean).join('\n')}
          </Text>
        </View>
        <View style={styles.menu}>
          <CardMenu penance={penance} name={name} />
        </View>
      </View>
      {isOpen(penance) && penance.reminder && <ReminderStatus penance={penance} />}
      {damaged ? (
        <Notice icon="alert-circle-outline" text={DAMAGED} />
      ) : (
        <CardFoot penance={penance} name={name} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row' },
  words: { flex: 1, minWidth: 0 },
  menu: { marginTop: -space.s, marginRight: -space.s },
});
