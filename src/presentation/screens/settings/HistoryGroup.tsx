import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { selectHistoryOn } from '@/application/selectors';

import { Group } from '../../components/Group';
import { Row, SwitchRow } from '../../components/Row';
import { useAsk } from '../../components/sheet/useAsk';
import { useApp, useAppState } from '../../hooks/useApp';
import { useGate } from '../../hooks/useGate';

export function HistoryGroup(): ReactElement {
  const { settings, history, attempt } = useApp();
  const { navigate } = useNavigation();
  const ask = useAsk();
  const gate = useGate();
  const on = useAppState(selectHistoryOn);
  const hasDates = useAppState((state) => state.latestInHistory !== null);

  function toggle(): void {
    const flip = (): Promise<void> => settings.setHistoryEnabled(!on);
    if (!on || !hasDates) return void attempt(flip());
    ask({
      title: 'Turn history off?',
      message: 'No more dates will be added. You can also clear the ones it holds.',
      options: [
        { label: 'Turn off and keep the dates', onChosen: () => attempt(flip()) },
        {
          label: 'Turn off and clear the dates',
          kind: 'danger',
          onChosen: () => attempt(flip().then(history.clear)),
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
