import { useEffect, useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { Group } from '../../components/Group';
import { Icon, type IconName } from '../../components/Icon';
import { Notice, Problem } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/useApp';
import { useGate } from '../../hooks/useGate';
import { useLoad } from '../../hooks/useLoad';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';

const BENEFITS: [icon: IconName, label: string, detail: string][] = [
  ['compass-outline', 'The complete examination', 'All eight sections'],
  ['checkmark-done-outline', 'Guided Final Review', 'Your list, one item at a time'],
  ['notifications-outline', 'Penance reminders', 'Discreet, and only on this device'],
  ['book-outline', 'Private journal', 'On this phone only: it will not move to a new one'],
  ['calendar-outline', 'History', 'Dates only. It is off until you turn it on in Settings'],
  ['time-outline', 'Keep confessed items longer', 'For 30 or 90 days, or until you delete them'],
];

export function UnlockScreen({ navigation }: ScreenProps<'Unlock'>): ReactElement {
  const { purchase, memory, showToast } = useApp();
  const { paywalled } = useGate();
  const historyOn = useAppState((state) => state.settings.historyEnabled);
  const { value: product, problem: priceProblem, reload } = useLoad(purchase.product);
  const [asked, setAsked] = useState<'buy' | 'restore' | null>(null);
  const task = useTask();

  // Follows the entitlement and not the button, since a purchase can complete at any time.
  useEffect(() => {
    if (paywalled) return;
    const history = historyOn ? '' : ' History is off until you turn it on in Settings.';
    showToast(`Unlocked. Thank you.${history}`);
    navigation.goBack();
  }, [paywalled, historyOn, navigation, showToast]);

  // Someone who comes back to the app may have been away to get a connection.
  useEffect(() => {
    if (!priceProblem) return;
    return memory.subscribe(
      ({ phase }, before) => phase === 'active' && before.phase !== phase && reload(),
    );
  });

  const action = (name: 'buy' | 'restore'): Partial<ButtonProps> => ({
    waiting: task.busy && asked === name,
    disabled: task.busy && asked !== name,
    onPress() {
      setAsked(name);
      void task.run(purchase[name]);
    },
  });

  const footer = (
    <>
      <Problem text={(asked && task.problem) ?? priceProblem} />
      {product && <Text variant="label" centred>{`${product.price}, once`}</Text>}
      {product ? (
        <Button label="Buy" {...action('buy')} />
      ) : (
        <Button
          label={priceProblem ? 'Try again' : 'Getting the price'}
          waiting={!priceProblem}
          disabled={task.busy}
          onPress={() => {
            setAsked(null);
            reload();
          }}
        />
      )}
      <Button label="Restore" kind="text" {...action('restore')} />
    </>
  );

  return (
    <Page
      back
      title="Unlock"
      intro="One purchase, for life. Your list, Confession Mode and the penance are always free."
      footer={footer}
    >
      {purchase.caveat && <Notice icon="information-circle-outline" text={purchase.caveat} />}
      <Group>
        {BENEFITS.map(([icon, label, detail]) => (
          <Row key={label} label={label} detail={detail} leading={<Icon name={icon} />} />
        ))}
      </Group>
    </Page>
  );
}
