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

  function choose(): void {
    const going = expiredItems(memory.getState().confessed, retention, clock.now()).length;
    const apply = (): Promise<void> => attempt(settings.setRetention(retention));
    if (going === 0) return void apply();
    const message = `${countWithNoun(going, 'confessed item')} will be deleted now.`;
    const action = `Delete ${countWithNoun(going, 'item')}`;
    confirm({ title: 'Keep items for less time?', message, action }, apply);
  }

  return <ChoiceRow label={RETENTIONS[retention].label} chosen={chosen} {...gate.guard(choose)} />;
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
