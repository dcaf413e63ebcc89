import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectToday } from '@/application/selectors';
import { PRAYERS } from '@/content/penancePrayers';
import { isDaily, isOpen, type Penance } from '@/domain/penance';
import { prayersInWords } from '@/domain/prayers';
import { opening } from '@/domain/text';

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

export const PenanceCard = memo(function PenanceCard({
  penance,
}: {
  penance: Penance;
}): ReactElement {
  const { text, days, marks, assignedOn, damaged } = penance;
  const dates = useDateWords();
  const today = useAppState(selectToday);
  const prayers = prayersInWords(PRAYERS, penance.prayers);
  const name = [prayers, opening(text, NAME_LENGTH)].filter(Boolean).join(', ') || 'A penance';
  const details = [
    !damaged && `Given ${dates.onPastDay(assignedOn, today)}`,
    isDaily(penance) &&
      `Each day for ${days} days${marks.length > 0 ? `, ${marks.length} done` : ''}`,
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
