import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { selectHistoryOn } from '@/application/selectors';

import { Group } from '../../components/Group';
import { Row, SwitchRow } from '../../components/Row';
import { useAsk } from '../../components/sheet/useAsk';
import { useApp, useAppState } from '../../hooks/useApp';
import { useGate } from '../../hooks/useGate';
import { whatClearingLeaves } from './whatClearingLeaves';

export function HistoryGroup(): ReactElement {
  const { history, memory, attempt } = useApp();
  const { navigate } = useNavigation();
  const ask = useAsk();
  const gate = useGate();
  const on = useAppState(selectHistoryOn);
  const hasDates = useAppState((state) => state.recentDates.length > 0);

  function toggle(): void {
    if (!on) return void attempt(history.turnOn());
    if (!hasDates) return void attempt(history.turnOff('keep'));
    ask({
      title: 'Turn history off?',
      message: `No more dates will be added. ${whatClearingLeaves(memory.getState())}`,
      options: [
        { label: 'Turn off and keep the dates', onChosen: () => attempt(history.turnOff('keep')) },
        {
          label: 'Turn off and clear the dates',
          kind: 'danger',
          onChosen: () => attempt(history.turnOff('clear')),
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
        onPress={gate.guard(toggle)}
      />
      <Row
        label="History"
        paywalled={gate.paywalled}
        onPress={gate.guard(() => navigate('History'))}
      />
    </Group>
  );
}
