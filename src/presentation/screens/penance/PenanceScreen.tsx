import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CollectionHeader } from '../../components/CollectionHeader';
import { DraftNotices } from '../../components/form/DraftNotices';
import { ScrollingFrame } from '../../components/Page';
import { InView } from '../../components/scroll/InView';
import { useAppState } from '../../hooks/useApp';
import { namedCards, PenanceCard } from './PenanceCard';

const EMPTY = {
  icon: 'leaf-outline',
  headline: 'No penance recorded',
  text: 'When you are given a penance, you can keep it here until it is complete.',
} as const;

export function PenanceScreen(): ReactElement {
  const { navigate } = useNavigation();
  const penances = useAppState((state) => state.penances);
  const focused = useIsFocused();
  const lastSaved = useAppState((state) => (focused ? state.lastSavedPenance : null));
  const isEmpty = penances.length === 0;

  return (
    <ScrollingFrame overTabs>
      <CollectionHeader
        title="Penance"
        kind="penance"
        addLabel="Add penance"
        notice={<DraftNotices kind="confession" />}
        empty={isEmpty && EMPTY}
      >
        {isEmpty && (
          <Button
            label="I forgot my penance"
            kind="text"
            onPress={() => navigate('Help', { topic: 'penance' })}
          />
        )}
      </CollectionHeader>
      {namedCards(penances).map(({ penance, name }) => (
        <InView key={penance.id} cue={penance.id === lastSaved?.id && lastSaved}>
          <PenanceCard penance={penance} name={name} />
        </InView>
      ))}
    </ScrollingFrame>
  );
}
