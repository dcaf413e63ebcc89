import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { selectPenanceDay, selectToday } from '@/application/selectors';
import { PRAYERS } from '@/content/penancePrayers';
import type { Day } from '@/domain/day';
import {
  awaitsMark,
  isDaily,
  isOpen,
  prayerIndexOn,
  UNDO_MINUTES,
  type Penance,
} from '@/domain/penance';
import { DAY_TURNS_AT, penanceDay } from '@/domain/penanceDay';
import { prayerSteps } from '@/domain/prayers';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/sheet/useAsk';
import { Text } from '../../components/Text';
import { clockReading } from '../../format';
import { useApp, useAppState } from '../../hooks/useApp';
import { useDateWords } from '../../hooks/useDateWords';
import { useOpen } from '../../navigation/useOpen';

const FINISHED = `Done. You can undo this for ${UNDO_MINUTES} minutes, and after that the app erases it.`;

/** For a daily penance whose last mark was made on an earlier day. */
function TakeBackMark({ penance }: { penance: Penance }): ReactElement {
  const { penance: actions, attempt } = useApp();
  const dates = useDateWords();
  const confirm = useConfirm();
  const last = penance.marks.at(-1);

  async function takeBack(): Promise<void> {
    const message = last ? `It was made for ${dates.inFull(last)}.` : undefined;
    if (await confirm({ title: 'Take back the last mark?', message, action: 'Take it back' })) {
      await attempt(actions.undoMark(penance.id));
    }
  }
  return <Button label="Undo the last mark" kind="text" onPress={takeBack} />;
}

function Awaiting({ penance, day }: { penance: Penance; day: Day }): ReactElement {
  const { penance: actions, clock, attempt } = useApp();
  const open = useOpen();
  const { id, marks } = penance;
  const prayerCount = prayerSteps(PRAYERS, penance.prayers).length;
  const prayed = prayerCount > 0 && prayerIndexOn(penance, day) >= prayerCount;

  async function pray(): Promise<void> {
    const begunOn = penanceDay(clock.now());
    if (prayed) await actions.goToPrayer(id, 0, begunOn);
    open.screen('PrayNow', { id, begunOn });
  }

  return (
    <>
      {prayed && <Notice icon="checkmark-circle" text="The prayers are done." />}
      <View style={layout.wrap}>
        {prayerCount > 0 && (
          <Button
            label={prayed ? 'Pray again' : 'Pray now'}
            kind={prayed ? 'text' : 'filled'}
            style={layout.grow}
            onPress={() => attempt(pray())}
          />
        )}
        <Button
          label="Mark done"
          kind="tinted"
          style={layout.grow}
          onPress={() => attempt(actions.mark(id))}
        />
      </View>
      {marks.length > 0 && <TakeBackMark penance={penance} />}
    </>
  );
}

/** The foot of a card: what is left to do today, or that it is done. */
export function PenanceProgress({ penance }: { penance: Penance }): ReactElement {
  const { penance: actions, clock, attempt } = useApp();
  const dates = useDateWords();
  const day = useAppState(selectPenanceDay);
  const isPastMidnight = useAppState(selectToday) !== day;
  const awaiting = awaitsMark(penance, day);
  // Only a mark made since the card appeared is news to announce.
  const [appearedAwaiting] = useState(awaiting);
  const doneForTheDay = isPastMidnight ? `Done for ${dates.weekday(day)}.` : 'Done for today.';

  if (!awaiting) {
    const text = isOpen(penance) ? doneForTheDay : FINISHED;
    return (
      <Notice announced={appearedAwaiting} icon="checkmark-circle" text={text}>
        <Button label="Undo" kind="text" onPress={() => attempt(actions.undoMark(penance.id))} />
      </Notice>
    );
  }
  return (
    <>
      {isDaily(penance) && isPastMidnight && (
        <Text variant="detail" tone="primary">
          {`Until ${clockReading(DAY_TURNS_AT, clock.uses24Hours())}, this counts for ${dates.weekday(day)}.`}
        </Text>
      )}
      <Awaiting penance={penance} day={day} />
    </>
  );
}
