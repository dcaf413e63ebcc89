import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { useAppState } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { useOpen } from '../../navigation/useOpen';
import { PenanceCard } from '../penance/PenanceCard';

export function ClosingScreen({ route, navigation }: ScreenProps<'Closing'>): ReactElement {
  const { day } = route.params;
  const open = useOpen();
  const given = useAppState((state) => state.penances).filter((one) => one.assignedOn === day);
  const close = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <Page
      title="Go in peace"
      intro="Stay a moment, if you like. The Lord is near."
      footer={<Button label="Close" kind="tinted" onPress={close} />}
    >
      {given.map((penance) => (
        <PenanceCard key={penance.id} penance={penance} />
      ))}
      <Button
        label={given.length > 0 ? 'Add another penance' : 'Add a penance'}
        kind="text"
        icon="add"
        onPress={() => open.editor('penance', { givenOn: day })}
      />
    </Page>
  );
}
