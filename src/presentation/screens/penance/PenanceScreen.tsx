import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CollectionHeader } from '../../components/CollectionHeader';
import { DraftNotices } from '../../components/form/DraftNotices';
import { ScrollingFrame } from '../../components/Page';
import { InView } from '../../components/scroll/InView';
import { useApp, useAppState } from '../../hooks/useApp';
import { PenanceCard } from './PenanceCard';

const EMPTY = {
  icon: 'leaf-outline',
  headline: 'No penance recorded',
  text: 'A finished penance is erased, so if yours has gone from here, that is why. When you are given one, you can keep it here.',
} as const;

export function PenanceScreen(): ReactElement {
  const { penance: actions } = useApp();
  const { navigate } = useNavigation();
  const penances = useAppState((state) => state.penances);
  const focused = useIsFocused();
  const justSavedId = useAppState((state) => focused && state.justSavedPenanceId);
  useEffect(() => {
    if (justSavedId) actions.clearJustSaved();
  }, [justSavedId, actions]);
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
      {penances.map((penance) => (
        <InView key={penance.id} cue={penance.id === justSavedId}>
          <PenanceCard penance={penance} />
        </InView>
      ))}
    </ScrollingFrame>
  );
}
