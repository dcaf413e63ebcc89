import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { selectToday } from '@/application/selectors';
import type { Penance } from '@/domain/penance';

import { Button } from '../../components/Button';
import { CollectionHeader } from '../../components/CollectionHeader';
import { DraftNotice } from '../../components/DraftNotice';
import { Frame } from '../../components/Frame';
import { RowList } from '../../components/RowList';
import { useAppState } from '../../hooks/useApp';
import { space } from '../../theme/scales';
import { PenanceCard } from './PenanceCard';

const EMPTY = {
  icon: 'leaf-outline',
  headline: 'No penance recorded',
  text: 'When you are given one, you can keep it here until it is done.',
} as const;

const Header = memo(function Header(): ReactElement {
  const { navigate } = useNavigation();
  const empty = useAppState((state) => state.penances.length === 0);
  const today = useAppState(selectToday);
  return (
    <CollectionHeader
      title="Penance"
      kind="penance"
      addLabel="Add penance"
      openEditor={(place) => navigate('PenanceEditor', place)}
      notice={
        <DraftNotice
          kind="confession"
          text="You have unsaved notes from After Confession."
          onOpen={() => navigate('AfterConfession', { openedOn: today })}
        />
      }
      empty={empty && EMPTY}
    />
  );
});

const Footer = memo(function Footer(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Button
      label="I forgot my penance"
      kind="text"
      style={styles.spaced}
      onPress={() => navigate('Help', { topic: 'penance' })}
    />
  );
});

function renderItem({ item }: ListRenderItemInfo<Penance>): ReactElement {
  return (
    <View style={styles.spaced}>
      <PenanceCard penance={item} />
    </View>
  );
}

export function PenanceScreen(): ReactElement {
  const penances = useAppState((state) => state.penances);
  return (
    <Frame>
      <RowList
        overTabs
        initialNumToRender={3}
        data={penances}
        renderItem={renderItem}
        ListHeaderComponent={Header}
        ListFooterComponent={Footer}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: space.m } });
