import type { ReactElement } from 'react';

import { THANKS } from '@/content/confessionWords';

import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Spoken } from '../../components/reading/Spoken';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { useOpen } from '../../navigation/useOpen';
import { namedCards, PenanceCard } from '../penance/PenanceCard';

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
      <Spoken>
        <Text>{THANKS.words}</Text>
        <Text variant="note">{THANKS.source}</Text>
      </Spoken>
      {namedCards(given).map((card) => (
        <PenanceCard key={card.penance.id} {...card} />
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
