import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { Penance } from '@/domain/penance';

import { Button, IconButton } from '../../components/Button';
import { DraftNotice } from '../../components/DraftNotice';
import { EmptyState } from '../../components/EmptyState';
import { Frame, useScrollProps } from '../../components/Frame';
import { layout } from '../../components/layout';
import { byId, LIST_WINDOW } from '../../components/listWindow';
import { Title } from '../../components/Page';
import { useAppState } from '../../hooks/useApp';
import { space } from '../../theme/scales';
import { PenanceCard } from './PenanceCard';

function Header(): ReactElement {
  const { navigate } = useNavigation();
  const empty = useAppState((state) => state.penances.length === 0);
  const add = (): void => navigate('PenanceEditor', {});
  return (
    <View style={layout.stack}>
      <Title
        title="Penance"
        action={!empty && <IconButton label="Add penance" icon="add" onPress={add} />}
      />
      <DraftNotice
        kind="penance"
        onOpen={({ recordId }) => navigate('PenanceEditor', { recordId })}
      />
      {empty && (
        <EmptyState
          icon="leaf-outline"
          headline="No penance recorded"
          text="When you are given one, you can keep it here until it is done."
        >
          <Button label="Add penance" onPress={add} />
        </EmptyState>
      )}
    </View>
  );
}

function Footer(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Button
      label="I forgot my penance"
      kind="text"
      style={styles.spaced}
      onPress={() => navigate('Help', { topic: 'penance' })}
    />
  );
}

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
      <FlatList
        {...useScrollProps(true)}
        {...LIST_WINDOW}
        initialNumToRender={3}
        data={penances}
        keyExtractor={byId}
        renderItem={renderItem}
        ListHeaderComponent={Header}
        ListFooterComponent={Footer}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: space.m } });
