import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { PRAYERS } from '@/content/penancePrayers';
import type { Day } from '@/domain/day';
import { placeOn, type Penance } from '@/domain/penance';
import {
  isAllPrayed,
  nameWithCount,
  placeAmong,
  prayerSteps,
  type PrayersSaid,
} from '@/domain/prayers';

import { BackButton, Frame } from '../../components/Frame';
import { Pane } from '../../components/reading/Pane';
import { leadingButton, useReading } from '../../components/reading/useReading';
import { useApp } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import { Beads } from './Beads';
import { PrayerFoot } from './PrayerFoot';

/** A day's prayers, one screen at a time. */
export function Prayers({ penance, day }: { penance: Penance; day: Day }): ReactElement | null {
  const { id, prayers, text } = penance;
  const { penance: actions, device } = useApp();
  const task = useTask();
  const [start] = useState(placeOn(penance, day));
  // The next prayer does not wait for its place to be written.
  const [said, setSaid] = useState(start.said);
  const steps = useMemo(() => prayerSteps(PRAYERS, prayers, start.day), [prayers, start]);
  const index = placeAmong(steps, said);
  const [previous, step] = [steps[index - 1], steps[index]];
  const isLast = !!step && isAllPrayed(prayers, { ...said, [step.prayerId]: step.to });
  const reading = useReading(String(index));

  useEffect(() => {
    void actions.notePlace(id, { day: start.day, said, needsAnswer: isLast });
  }, [actions, id, start, said, isLast]);
  if (!step) return null;

  function moveTo(change: PrayersSaid): void {
    setSaid({ ...said, ...change });
    device.lightHaptic();
  }
  const back = {
    label: 'Previous',
    repeatable: true,
    disabled: !previous,
    onPress: () =>
      previous && moveTo({ [step.prayerId]: step.from, [previous.prayerId]: previous.from }),
  };
  const onward = isLast
    ? leadingButton(reading, 'Amen', () => task.run(() => actions.sayAmen(id, day)))
    : leadingButton(reading, 'Next', () => moveTo({ [step.prayerId]: step.to }));
  const isBeginning = index === 0 || index === placeAmong(steps, start.said);
  const directions = [isBeginning && text && `You noted: “${text}”`, step.note];

  return (
    <Frame problem={task.problem} footer={<PrayerFoot aside={back} onward={onward} />}>
      <Pane
        reading={reading}
        leading={<BackButton />}
        caption={step.within}
        title={nameWithCount(step.name, step.bead, step.beads)}
        underTitle={step.beads > 1 && <Beads bead={step.bead} beads={step.beads} />}
        before={directions.filter(Boolean).join('\n\n')}
        words={step.text}
        onTapWords={onward.onPress}
      />
    </Frame>
  );
}
