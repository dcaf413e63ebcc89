import type { ReactElement } from 'react';

import { selectPurchased } from '@/application/selectors';
import {
  awaitsMark,
  isOpen,
  markableDayBefore,
  prayersAreDone,
  type Penance,
} from '@/domain/penance';
import { reminderMoment } from '@/domain/reminderPlan';
import { reminderPresets } from '@/domain/reminderTime';

import { IconButton } from '../../components/Button';
import { useAsk, useConfirm, type Option } from '../../components/sheet/useAsk';
import { useApp } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { usePenanceDay } from './usePenanceDay';

export function CardMenu({ penance, name }: { penance: Penance; name: string }): ReactElement {
  const { id, marks, damaged } = penance;
  const { penance: actions, reminders, memory, clock, attempt } = useApp();
  const open = useOpen();
  const ask = useAsk();
  const confirm = useConfirm();
  const { day, isPastMidnight, nameOf } = usePenanceDay(penance);

  const option = (label: string, work: () => Promise<void>): Option => ({
    label,
    onChosen: () => attempt(work()),
  });

  async function remove(): Promise<void> {
    const question = {
      title: 'Delete this penance?',
      message: `${name}\nThis cannot be undone.`,
      action: 'Delete',
    };
    if (await confirm(question)) await actions.remove(id);
  }

  async function takeBack(): Promise<void> {
    const last = marks.at(-1);
    const message = last ? `It was made for ${nameOf(last)}.` : undefined;
    if (await confirm({ title: 'Take back the last mark?', message, action: 'Take it back' })) {
      await actions.undoMark(id, last ?? undefined);
    }
  }

  function remindAgain(): void {
    const presets = reminderPresets(clock.now()).map(({ label, moment }) =>
      option(label, () => actions.remindAgain(penance, moment)),
    );
    const pick = (): void => open.editor('penance', { recordId: id, atReminder: true });
    ask({ title: 'When?', options: [...presets, { label: 'Another time', onChosen: pick }] });
  }

  function reminderOption(): Option | null {
    const state = memory.getState();
    const moment = isOpen(penance) && selectPurchased(state) && reminderMoment(penance, state.now);
    const { openSettings } = reminders;
    if (!moment) return null;
    if (state.permission !== 'granted')
      return openSettings && option('Open settings', openSettings);
    return moment.at <= state.now ? { label: 'Remind me again', onChosen: remindAgain } : null;
  }

  function show(): void {
    const before = markableDayBefore(penance, day);
    const awaiting = awaitsMark(penance, day);
    const options = [
      reminderOption(),
      before &&
        option(`Mark ${isPastMidnight ? nameOf(before) : 'yesterday'} done`, () =>
          actions.mark(id, before),
        ),
      awaiting &&
        prayersAreDone(penance, day) &&
        option('Undo “Amen”', () => actions.forgetAmen(id, day)),
      // A last mark that is today's has its Undo on the card.
      isOpen(penance) &&
        marks.length > 0 &&
        marks.at(-1) !== day &&
        option('Undo the last mark', takeBack),
      !damaged && { label: 'Edit', onChosen: () => open.editor('penance', { recordId: id }) },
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
