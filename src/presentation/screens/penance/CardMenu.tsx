import type { ReactElement } from 'react';

import { selectPurchased } from '@/application/selectors';
import { PRAYERS } from '@/content/penancePrayers';
import {
  awaitsMark,
  isDaily,
  isOpen,
  placeBeforeAmen,
  prayersAreDone,
  type Penance,
} from '@/domain/penance';
import { penanceDay } from '@/domain/penanceDay';
import { reminderMoment } from '@/domain/reminderPlan';
import { reminderPresets } from '@/domain/reminderTime';

import { IconButton } from '../../components/Button';
import { FOR_GOOD, useAsk, useConfirm, type Option } from '../../components/sheet/useAsk';
import { useApp } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';

export function CardMenu({ penance, name }: { penance: Penance; name: string }): ReactElement {
  const { id, days, daysDone, damaged } = penance;
  const { penance: actions, reminders, memory, clock } = useApp();
  const open = useOpen();
  const ask = useAsk();
  const confirm = useConfirm();

  const option = (label: string, onChosen: () => unknown): Option => ({ label, onChosen });
  const deletion = { title: 'Delete this penance?', message: `${name}\n${FOR_GOOD}` };
  const remove = (): void => confirm(deletion, () => actions.remove(id));

  function remindAgain(): void {
    const presets = reminderPresets(clock.now()).map(({ label, moment }) =>
      option(label, () => actions.remindAgain(penance, moment)),
    );
    const pick = (): void => open.editor('penance', { recordId: id, atReminder: true });
    ask({ title: 'When?', options: [...presets, option('Another time', pick)] });
  }

  function reminderOption(): Option | null {
    const state = memory.getState();
    const moment = isOpen(penance) && selectPurchased(state) && reminderMoment(penance, state.now);
    const { openSettings } = reminders;
    if (!moment) return null;
    if (state.permission !== 'granted')
      return openSettings && option('Open settings', openSettings);
    return moment.at <= state.now ? option('Remind me again', remindAgain) : null;
  }

  function show(): void {
    const day = penanceDay(clock.now());
    const options = [
      reminderOption(),
      awaitsMark(penance, day) &&
        prayersAreDone(penance, day) &&
        option('Undo “Amen”', () => actions.notePlace(id, placeBeforeAmen(PRAYERS, penance, day))),
      isDaily(penance) &&
        option('Change days done', () => open.screen('DaysDone', { id, days, daysDone })),
      isDaily(penance) &&
        isOpen(penance) &&
        option('I have finished this penance', () => actions.setDaysDone(id, days)),
      !damaged && option('Edit', () => open.editor('penance', { recordId: id })),
      { ...option('Delete', remove), kind: 'danger' as const },
    ];
    ask({ title: name, options: options.filter((one) => !!one) });
  }

  return (
    <IconButton
      bare
      label={`Actions for penance, ${name}`}
      icon="ellipsis-horizontal"
      onPress={show}
    />
  );
}
