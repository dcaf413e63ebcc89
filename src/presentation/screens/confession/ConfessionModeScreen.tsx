import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { selectSinceLast } from '@/application/selectors';
import { OPENING_WORDS } from '@/content/prayers';
import { dayOf } from '@/domain/day';
import type { ActiveItem } from '@/domain/list';
import { sinceLastSentence } from '@/domain/sinceLast';

import { Frame } from '../../components/Frame';
import { RowList } from '../../components/RowList';
import { MaskedRow } from '../../components/MaskedRow';
import { Notice } from '../../components/Notice';
import { useAsk } from '../../components/sheet/useAsk';
import { Text } from '../../components/Text';
import { useScreenReader } from '../../hooks/useAccessibilitySetting';
import { useApp, useAppState } from '../../hooks/useApp';
import { useAwake } from '../../hooks/useAwake';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/scales';
import { ModeControls } from './ModeControls';

const HEADPHONES = 'An item that you reveal is read aloud. You may want to use headphones.';

const Opening = memo(function Opening(): ReactElement {
  const since = useAppState((state) => sinceLastSentence(selectSinceLast(state)));
  const readsAloud = useScreenReader();
  return (
    <View style={styles.opening}>
      {readsAloud && <Notice announced icon="headset-outline" text={HEADPHONES} />}
      <Text variant="heading" level={1}>
        {OPENING_WORDS}
      </Text>
      <Text variant="large" tone="primary">
        {since}
      </Text>
    </View>
  );
});

function NoItems(): ReactElement {
  return <Text tone="dim">Your list is empty. Speak in your own words; the priest will help.</Text>;
}

function renderItem({ item, index }: ListRenderItemInfo<ActiveItem>): ReactElement {
  return <MaskedRow large place="mode" id={item.id} name={`Item ${index + 1}`} />;
}

export function ConfessionModeScreen({ navigation }: ScreenProps<'ConfessionMode'>): ReactElement {
  const { clock, confession } = useApp();
  const ask = useAsk();
  const items = useAppState((state) => state.active);
  useAwake();

  // Android's Back arrives as GO_BACK. The mode's own ways out pop or replace it.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type === 'GO_BACK') event.preventDefault();
      }),
    [navigation],
  );

  function record(): void {
    const today = dayOf(clock.now());
    confession.redateDraft(today);
    navigation.replace('AfterConfession', { openedOn: today, night: true });
  }

  function leave(): void {
    ask({
      title: 'Did you make your confession?',
      options: [
        { label: 'Yes', kind: 'filled', onChosen: record },
        { label: 'Not now', onChosen: () => navigation.pop() },
      ],
      cancel: 'Stay here',
    });
  }

  return (
    <Frame footer={<ModeControls onLeave={leave} />}>
      <RowList
        initialNumToRender={7}
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={Opening}
        ListEmptyComponent={NoItems}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  opening: { paddingTop: space.xl, paddingBottom: space.l, gap: space.s },
});
