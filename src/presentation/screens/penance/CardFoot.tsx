import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  awaitsMark,
  dayToAskAbout,
  isDaily,
  placeOn,
  prayersAreDone,
  type Penance,
} from '@/domain/penance';
import { DAY_TURNS_AT, penanceDay } from '@/domain/penanceDay';
import { hasPrayers } from '@/domain/prayers';

import { Button, type ButtonKind } from '../../components/Button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { clockReading } from '../../format';
import { useApp } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { usePenanceDay } from './usePenanceDay';

/** What is left to do today, or that it is done. It never has more than two buttons. */
export function CardFoot({ penance, name }: { penance: Penance; name: string }): ReactElement {
  const { id } = penance;
  const { penance: actions, clock, attempt } = useApp();
  const open = useOpen();
  const { day, isPastMidnight, nameOf, doneFor } = usePenanceDay(penance);
  const awaiting = awaitsMark(penance, day);
  // Only a mark made since the card appeared is news to announce.
  const [appearedAwaiting] = useState(awaiting);

  const button = (label: string, kind: ButtonKind, press: () => unknown): ReactElement => (
    <Button
      label={label}
      aria-label={`${label}, ${name}`}
      kind={kind}
      style={layout.grow}
      onPress={() => attempt(press())}
    />
  );

  const unanswered = dayToAskAbout(penance, day);
  if (unanswered) {
    return (
      <>
        <Notice
          icon="help-circle-outline"
          text={`You reached the last prayer for ${nameOf(unanswered)}. Is that day done?`}
        />
        <View style={layout.wrap}>
          {button('Yes, mark it', 'filled', () => actions.mark(id, unanswered))}
          {button('No, leave it', 'tinted', () => actions.leaveUnmarked(id))}
        </View>
      </>
    );
  }

  if (!awaiting) {
    return (
      <Notice announced={appearedAwaiting} icon="checkmark-circle" text={doneFor(day)}>
        {button('Undo', 'text', () => actions.undo(id))}
      </Notice>
    );
  }

  const prayed = prayersAreDone(penance, day);
  const { said, needsAnswer } = placeOn(penance, day);
  const turnsAt = clockReading(DAY_TURNS_AT, clock.uses24Hours());
  const pray = (): void => open.screen('PrayNow', { id, begunOn: penanceDay(clock.now()) });

  return (
    <>
      {isDaily(penance) && isPastMidnight && (
        <Text variant="detail" tone="primary">
          {`Until ${turnsAt}, this counts for ${nameOf(day)}.`}
        </Text>
      )}
      {(prayed || needsAnswer) && (
        <Notice
          icon="checkmark-circle"
          text={prayed ? 'The prayers are done.' : 'You reached the last prayer.'}
        />
      )}
      <View style={layout.wrap}>
        {hasPrayers(penance.prayers) &&
          !prayed &&
          button(hasPrayers(said) || needsAnswer ? 'Continue' : 'Pray now', 'filled', pray)}
        {button('Mark done', 'tinted', () => actions.mark(id))}
      </View>
    </>
  );
}
