import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DateStep } from '@/application/dateSteps';
import { selectHistoryOn } from '@/application/selectors';

import { Group } from '../../components/Group';
import { Row, SwitchRow } from '../../components/Row';
import { useAsk } from '../../components/sheet/useAsk';
import { useAppState } from '../../hooks/useApp';
import { useGate } from '../../hooks/useGate';
import { useDateStep } from './useDateStep';

const TURN_ON: DateStep = { historyEnabled: true };
const TURN_OFF: DateStep = { historyEnabled: false };
const TURN_OFF_AND_CLEAR: DateStep = { historyEnabled: false, erase: 'all' };

export function HistoryGroup(): ReactElement {
  const { effect, take, confirmAndTake } = useDateStep();
  const { navigate } = useNavigation();
  const ask = useAsk();
  const gate = useGate();
  const on = useAppState(selectHistoryOn);
  const hasDates = useAppState((state) => state.recentDates.length > 0);

  function turnOn(): Promise<void> {
    if (!effect(TURN_ON)) return take(TURN_ON);
    return confirmAndTake(TURN_ON, {
      title: 'Turn history on?',
      message: 'It still holds dates from before.',
      action: 'Turn on',
      kind: 'filled',
    });
  }

  function turnOff(): void {
    if (!hasDates) return void take(TURN_OFF);
    const ifCleared = effect(TURN_OFF_AND_CLEAR);
    const lines = [
      'No more dates will be added. Clearing the dates cannot be undone.',
      effect(TURN_OFF) && `If you keep them, ${effect(TURN_OFF)}`,
      ifCleared && `If you clear them, ${ifCleared}`,
    ];
    ask({
      title: 'Turn history off?',
      message: lines.filter(Boolean).join(' '),
      options: [
        { label: 'Turn off and keep the dates', onChosen: () => take(TURN_OFF) },
        {
          label: 'Turn off and clear the dates',
          kind: 'danger',
          onChosen: () => take(TURN_OFF_AND_CLEAR),
        },
      ],
    });
  }

  return (
    <Group caption="Dates" note="History holds only dates, never anything you wrote.">
      <SwitchRow
        label="Date-only history"
        on={on}
        paywalled={gate.paywalled}
        onPress={gate.guard(on ? turnOff : turnOn)}
      />
      <Row
        label="History"
        paywalled={gate.paywalled}
        onPress={gate.guard(() => navigate('History'))}
      />
    </Group>
  );
}
