import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { PRAYERS } from '@/content/penancePrayers';
import type { Day } from '@/domain/day';
import { prayedSoFar, type Penance } from '@/domain/penance';
import {
  isAllPrayed,
  nameWithCount,
  placeAmong,
  prayerSteps,
  type PrayerCounts,
  type PrayerStep,
} from '@/domain/prayers';

import { Button } from '../../components/Button';
import { Frame } from '../../components/Frame';
import { layout } from '../../components/layout';
import { Problem } from '../../components/Notice';
import { Title } from '../../components/Page';
import { createReader, READ_ON, useReading } from '../../components/scroll/reader';
import { useScroller } from '../../components/scroll/useScroller';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import { space } from '../../theme/scales';
import { Beads } from './Beads';

/** A day's prayers, one screen at a time. */
export function Prayers({ penance, day }: { penance: Penance; day: Day }): ReactElement | null {
  const { id, prayers } = penance;
  const { penance: actions, device, attempt } = useApp();
  const task = useTask();
  const scroller = useScroller('footer');
  const [reader] = useState(() => createReader(scroller));
  const steps = useMemo(() => prayerSteps(PRAYERS, prayers), [prayers]);
  // The next prayer does not wait for its place to be written, so a full disk stops nobody praying.
  const [prayed, setPrayed] = useState(prayedSoFar(penance, day));
  const index = placeAmong(steps, prayed);
  const [previous, step] = [steps[index - 1], steps[index]];
  const title = step && nameWithCount(step.name, step.bead, step.beads);
  useAnnouncement(title);

  const [cutShort, setCutShort] = useState<PrayerStep>();
  const seenWhole = useRef(false);
  const words = useReading(reader, step, (whole) => {
    seenWhole.current = whole;
    setCutShort(whole ? undefined : step);
  });
  if (!step || !title) return null;

  const afterThis = { ...prayed, [step.prayerId]: step.to };
  const isLast = isAllPrayed(prayers, afterThis);

  function moveTo(next: PrayerCounts): void {
    setPrayed(next);
    scroller.scrollTo(0);
    seenWhole.current = false;
    device.lightHaptic();
    void attempt(actions.notePrayed(id, next, day));
  }

  function onward(): void {
    if (!seenWhole.current) reader.readOn();
    else if (isLast) void task.run(() => actions.sayAmen(id, day));
    else moveTo(afterThis);
  }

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
        <Button
          label={cutShort === step ? READ_ON : isLast ? 'Amen' : 'Next'}
          variant="footMain"
          style={styles.half}
          onPress={onward}
        />
      </View>
    </>
  );

  return (
    <Frame back footer={footer}>
      <ScrollView
        {...scroller.props}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[scroller.props.contentContainerStyle, layout.grow]}
      >
        <Touchable
          restable
          role={undefined}
          accessible={false}
          tabIndex={-1}
          style={[layout.grow, layout.stack]}
          onPress={onward}
        >
          <Title title={title} caption={step.within} intro={step.note} />
          {step.beads > 1 && <Beads bead={step.bead} beads={step.beads} />}
          <Text ref={words} testID="prayer" variant="large">
            {step.text}
          </Text>
        </Touchable>
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  // Equal halves, so that neither moves when the label changes.
  half: { flex: 1, paddingHorizontal: space.xs },
});
