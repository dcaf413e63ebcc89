import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Spinner } from '../../components/Button';
import { Group } from '../../components/Group';
import { Problem } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useApp } from '../../hooks/useApp';
import { useGate } from '../../hooks/useGate';
import { useTask } from '../../hooks/useTask';

export function PurchaseGroup(): ReactElement {
  const { purchase, showToast } = useApp();
  const { navigate } = useNavigation();
  const { paywalled } = useGate();
  const task = useTask();

  async function restore(): Promise<void> {
    await purchase.restore();
    showToast('Your purchase is restored.');
  }

  return (
    <>
      <Group caption="Purchase">
        {paywalled ? (
          <Row label="Lifetime unlock" onPress={() => navigate('Unlock')} />
        ) : (
          <Row label="Lifetime unlock" detail="Active" />
        )}
        <Row
          label="Restore purchase"
          aria-busy={task.busy}
          trailing={task.busy && <Spinner />}
          onPress={() => task.run(restore)}
        />
      </Group>
      <Problem text={task.problem} />
    </>
  );
}
