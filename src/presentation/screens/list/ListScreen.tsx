import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { selectListRows } from '@/application/selectors';

import { Button } from '../../components/Button';
import { CollectionHeader } from '../../components/CollectionHeader';
import { Frame } from '../../components/Frame';
import { layout } from '../../components/layout';
import { useAppState } from '../../hooks/useApp';
import { useGate } from '../../hooks/useGate';
import { useOpen } from '../../navigation/useOpen';
import { ItemList } from './ItemList';
import { ConfessedItems } from './ConfessedItems';

function WholeListActions(): ReactElement {
  const open = useOpen();
  const gate = useGate();
  return (
    <View style={layout.wrap}>
      <Button
        label="Final Review"
        aria-label={gate.paywalled ? 'Final Review, locked' : 'Final Review'}
        icon={gate.paywalled ? 'lock-closed' : undefined}
        kind="tinted"
        style={layout.grow}
        onPress={gate.guard(() => open.screen('FinalReview', { step: 0, choices: {} })).onPress}
      />
      <Button
        label="Mark all confessed"
        kind="tinted"
        style={layout.grow}
        onPress={() => open.afterConfession('markAll')}
      />
    </View>
  );
}

const EMPTY = {
  icon: 'list-outline',
  headline: 'Your list is empty',
  text: 'Write what you want to remember. It stays hidden until you tap it.',
} as const;

const Header = memo(function Header(): ReactElement {
  const { navigate } = useNavigation();
  const empty = useAppState((state) => selectListRows(state).length === 0);
  return (
    <CollectionHeader title="My List" kind="item" addLabel="Add" empty={empty && EMPTY}>
      {empty ? (
        <Button
          label="Prepare"
          kind="tinted"
          onPress={() => navigate('Tabs', { screen: 'Prepare' })}
        />
      ) : (
        <WholeListActions />
      )}
    </CollectionHeader>
  );
});

export function ListScreen(): ReactElement {
  return (
    <Frame>
      <ItemList rows={useAppState(selectListRows)} header={Header} footer={ConfessedItems} />
    </Frame>
  );
}
