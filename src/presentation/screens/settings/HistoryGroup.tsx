import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DateChange } from '@/application/dateChanges';
import { selectHistoryOn } from '@/application/selectors';

import { Group } from '../../components/Group';
import { Row, SwitchRow } from '../../components/Row';
import { useAsk } from '../../components/sheet/useAsk';
import { useAppState } from '../../hooks/useApp';
import { useGate } from '../../hooks/useGate';
import { useDateChange } from './useDateChange';

const TURN_ON: DateChange = { historyEnabled: true };
const TURN_OFF: DateChange = { historyEnabled: false };
const TURN_OFF_AND_CLEAR: DateChange = { historyEnabled: false, erase: 'all' };

export function HistoryGroup(): ReactElement {
  const { effectOnHome, apply, confirmAndApply } = useDateChange();
  const { navigate } = useNavigation();
  const ask = useAsk();
  const gate = useGate();
  const on = useAppState(selectHistoryOn);
  const hasDates = useAppState((state) => state.recentDates.length > 0);

  function turnOn(): void {
    if (!effectOnHome(TURN_ON)) return void apply(TURN_ON);
    const question = { title: 'Turn history on?', message: 'It still holds dates from before.' };
    confirmAndApply(TURN_ON, { ...question, action: 'Turn on', kind: 'filled' });
  }

  function turnOff(): void {
    if (!hasDates) return void apply(TURN_OFF);
    const ifCleared = effectOnHome(TURN_OFF_AND_CLEAR);
    const lines = [
      'No more dates will be added. Clearing the dates cannot be undone.',
      effectOnHome(TURN_OFF) && `If you keep them, ${effectOnHome(TURN_OFF)}`,
      ifCleared && `If you clear them, ${ifCleared}`,
    ];
    ask({
      title: 'Turn history off?',
      message: lines.filter(Boolean).join(' '),
      options: [
        { label: 'Turn off and keep the dates', onChosen: () => apply(TURN_OFF) },
        {
          label: 'Turn off and clear the dates',
          kind: 'danger',
          onChosen: () => apply(TURN_OFF_AND_CLEAR),
        },
      ],
    });
  }

  return (
    <Group caption="Dates" note="History holds only dates, never anything you wrote.">
      <SwitchRow label="Date-only history" on={on} {...gate.guard(on ? turnOff : turnOn)} />
      <Row label="History" {...gate.guard(() => navigate('History'))} />
    </Group>
  );
}
