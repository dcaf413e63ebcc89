import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PRAYERS } from '@/content/penancePrayers';
import type { Day } from '@/domain/day';
import {
  awaitsMark,
  isDaily,
  placeBeforeAmen,
  prayersAreDone,
  type Penance,
} from '@/domain/penance';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { Page } from '../../components/Page';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp, useAppState } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import { PrayerFoot } from './PrayerFoot';
import { usePenanceDay } from './usePenanceDay';

const QUIET = { kind: 'text', variant: 'footMinor', style: layout.target } as const;

/**
 * Says that the penance is marked or, where it has words too, asks. The thumb was tapping the page
 * or the foot's right half, so nothing that marks or undoes stands in either.
 */
export function AfterAmen({ penance, day }: { penance: Penance; day: Day }): ReactElement {
  const { id, text, assignedOn } = penance;
  const { penance: actions } = useApp();
  const navigation = useNavigation();
  const task = useTask();
  const { doneFor, nameOf } = usePenanceDay(penance);
  const asks = awaitsMark(penance, day);
  const question = `Is your penance done${isDaily(penance) ? ` for ${nameOf(day)}` : ''}?`;
  const headline = asks ? question : doneFor(day);
  useAnnouncement(headline);

  const anotherWaits = useAppState(({ penances }) =>
    penances.some((one) => one.id !== id && one.assignedOn === assignedOn && awaitsMark(one, day)),
  );
  function close(): void {
    const isOverGoInPeace = navigation.getState()?.routes.at(-2)?.name === 'Closing';
    if (!isOverGoInPeace || anotherWaits) return navigation.goBack();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }

  const undo = (): Promise<unknown> =>
    asks ? actions.notePlace(id, placeBeforeAmen(PRAYERS, penance, day)) : actions.undo(id);
  const footer = (
    <PrayerFoot
      aside={asks && { label: 'Mark done', onPress: () => task.run(() => actions.mark(id, day)) }}
      onward={{ label: asks ? 'Not yet' : 'Close', kind: 'tinted', onPress: close }}
    />
  );
  const undoButton = (!asks || prayersAreDone(penance, day)) && (
    <Button label="Undo" {...QUIET} onPress={() => task.run(undo)} />
  );
  return (
    <Page back title="Amen" besideBack={undoButton} problem={task.problem} footer={footer}>
      <EmptyState
        icon="leaf-outline"
        headline={headline}
        text={asks ? text && `You noted: “${text}”` : 'Thanks be to God.'}
      />
    </Page>
  );
}
