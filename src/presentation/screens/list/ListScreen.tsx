import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { selectRetention } from '@/application/selectors';
import { RETENTIONS } from '@/domain/retention';
import { countWithNoun } from '@/domain/wording';

import { Button } from '../../components/Button';
import { CollectionHeader } from '../../components/CollectionHeader';
import { Frame } from '../../components/Frame';
import { layout } from '../../components/layout';
import { useConfirm } from '../../components/sheet/useAsk';
import { useApp, useAppState } from '../../hooks/useApp';
import { useGate } from '../../hooks/useGate';
import { ActiveItems } from './ActiveItems';
import { KeptItems } from './KeptItems';

function WholeListActions(): ReactElement {
  const { list, memory, attempt } = useApp();
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const gate = useGate();

  async function markAll(): Promise<void> {
    const state = memory.getState();
    const items = countWithNoun(state.active.length, 'item');
    const { days } = RETENTIONS[selectRetention(state)];
    const period = days === Infinity ? 'until you delete them' : `for ${days} days, then deleted`;
    const confirmed = await confirm({
      title: 'Mark all confessed?',
      ...(days === 0
        ? { message: `This deletes ${items} at once, for good.`, action: `Delete ${items}` }
        : {
            message: `${items} will be kept ${period}.`,
            action: 'Mark confessed',
            kind: 'filled',
          }),
    });
    if (confirmed) await attempt(list.markAllConfessed());
  }

  return (
    <View style={layout.wrap}>
      <Button
        label="Final Review"
        aria-label={gate.paywalled ? 'Final Review, locked' : 'Final Review'}
        icon={gate.paywalled ? 'lock-closed' : undefined}
        kind="tinted"
        style={layout.grow}
        onPress={gate.guard(() => navigate('FinalReview', { step: 0, removed: [] }))}
      />
      <Button label="Mark all confessed" kind="tinted" style={layout.grow} onPress={markAll} />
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
  const empty = useAppState((state) => state.active.length === 0);
  return (
    <CollectionHeader
      title="My List"
      kind="item"
      addLabel="Add"
      openEditor={(place) => navigate('ItemEditor', place)}
      empty={empty && EMPTY}
    >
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
      <ActiveItems header={Header} footer={KeptItems} />
    </Frame>
  );
}
