import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYERS } from '@/content/penancePrayers';
import type { Day } from '@/domain/day';
import { prayedSoFar, type Penance } from '@/domain/penance';
import {
  isAllPrayed,
  nameWithCount,
  placeAmong,
  prayerSteps,
  type PrayerCounts,
} from '@/domain/prayers';

import { Button } from '../../components/Button';
import { BackButton, Frame } from '../../components/Frame';
import { Problem } from '../../components/Notice';
import { Pane } from '../../components/reading/Pane';
import { leadingButton, useReading } from '../../components/reading/useReading';
import { useApp } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import { space } from '../../theme/scales';
import { Beads } from './Beads';

/** A day's prayers, one screen at a time. */
export function Prayers({ penance, day }: { penance: Penance; day: Day }): ReactElement | null {
  const { id, prayers } = penance;
  const { penance: actions, device, attempt } = useApp();
  const task = useTask();
  const steps = useMemo(() => prayerSteps(PRAYERS, prayers), [prayers]);
  // The next prayer does not wait for its place to be written, so a full disk stops nobody praying.
  const [prayed, setPrayed] = useState(prayedSoFar(penance, day));
  const index = placeAmong(steps, prayed);
  const [previous, step] = [steps[index - 1], steps[index]];
  const title = step && nameWithCount(step.name, step.bead, step.beads);
  const reading = useReading(String(index));
  if (!step || !title) return null;

  const afterThis = { ...prayed, [step.prayerId]: step.to };
  const isLast = isAllPrayed(prayers, afterThis);

  function moveTo(next: PrayerCounts): void {
    setPrayed(next);
    device.lightHaptic();
    void attempt(actions.notePrayed(id, next, day));
  }

  const onward = isLast
    ? leadingButton(reading, 'Amen', () => task.run(() => actions.sayAmen(id, day)))
    : leadingButton(reading, 'Next', () => moveTo(afterThis));

  const footer = (
    <>
      <Problem text={task.problem} />
      <View style={styles.pair}>
        <Button
          repeatable
          label="Previous"
          kind="tinted"
          variant="footMain"
          disabled={!previous}
          style={styles.half}
          onPress={() =>
            previous &&
            moveTo({ ...prayed, [step.prayerId]: step.from, [previous.prayerId]: previous.from })
          }
        />
        <Button {...onward} variant="footMain" style={styles.half} />
      </View>
    </>
  );

  return (
    <Frame footer={footer}>
      <Pane
        reading={reading}
        leading={<BackButton />}
        caption={step.within}
        title={title}
        underTitle={step.beads > 1 && <Beads bead={step.bead} beads={step.beads} />}
        before={step.note}
        words={step.text}
        onTapWords={onward.onPress}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  // Equal halves, so that neither moves when the label changes.
  half: { flex: 1, paddingHorizontal: space.xs },
});
