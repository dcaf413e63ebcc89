import type { ReactElement } from 'react';

import { selectRetention } from '@/application/selectors';
import { expiredItems, RETENTIONS, type Retention } from '@/domain/retention';
import { countWithNoun } from '@/domain/wording';

import { Group } from '../../components/Group';
import { ChoiceRow } from '../../components/Row';
import { useConfirm } from '../../components/sheet/useAsk';
import { useApp, useAppState } from '../../hooks/useApp';
import { useGate } from '../../hooks/useGate';

function RetentionRow({ retention }: { retention: Retention }): ReactElement {
  const { settings, memory, clock, attempt } = useApp();
  const confirm = useConfirm();
  const gate = useGate(RETENTIONS[retention]);
  const chosen = useAppState(selectRetention) === retention;

  async function choose(): Promise<void> {
    const going = expiredItems(memory.getState().confessed, retention, clock.now()).length;
    const confirmed =
      going === 0 ||
      (await confirm({
        title: 'Keep items for less time?',
        message: `${countWithNoun(going, 'confessed item')} will be deleted now.`,
        action: `Delete ${countWithNoun(going, 'item')}`,
      }));
    if (confirmed) await attempt(settings.setRetention(retention));
  }

  return (
    <ChoiceRow
      label={RETENTIONS[retention].label}
      chosen={chosen}
      paywalled={gate.paywalled}
      onPress={gate.guard(choose)}
    />
  );
}

export function RetentionGroup(): ReactElement {
  return (
    <Group
      radio
      caption="Confessed items"
      note="Items that you have not yet confessed are never deleted for you."
    >
      {(Object.keys(RETENTIONS) as Retention[]).map((retention) => (
        <RetentionRow key={retention} retention={retention} />
      ))}
    </Group>
  );
}
