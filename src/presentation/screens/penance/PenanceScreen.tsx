import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { selectPenanceDay } from '@/application/selectors';
import { awaitsMark, type Penance } from '@/domain/penance';

import { Button } from '../../components/Button';
import { CollectionHeader } from '../../components/CollectionHeader';
import { DraftNotices } from '../../components/form/DraftNotices';
import { Frame } from '../../components/Frame';
import { RowList, type RowListHandle } from '../../components/RowList';
import { useScroller } from '../../components/scroll/useScroller';
import { useApp, useAppState } from '../../hooks/useApp';
import { space } from '../../theme/scales';
import { PenanceCard } from './PenanceCard';

const EMPTY = {
  icon: 'leaf-outline',
  headline: 'No penance recorded',
  text: 'When you are given one, you can keep it here until it is done.',
} as const;

const Header = memo(function Header(): ReactElement {
  const empty = useAppState((state) => state.penances.length === 0);
  return (
    <CollectionHeader
      title="Penance"
      kind="penance"
      addLabel="Add penance"
      notice={<DraftNotices kind="confession" />}
      empty={empty && EMPTY}
    />
  );
});

const Footer = memo(function Footer(): ReactElement | null {
  const { navigate } = useNavigation();
  const justFinished = useAppState((state) =>
    state.penances.some((penance) => !awaitsMark(penance, selectPenanceDay(state))),
  );
  if (justFinished) return null;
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

/** Apart from the screen, so that a change of tab does not redraw the list. */
function ScrollToJustSaved({ list }: { list: RefObject<RowListHandle | null> }): null {
  const { penance: actions } = useApp();
  const focused = useIsFocused();
  const index = useAppState(({ penances, justSavedPenanceId }) =>
    penances.findIndex(({ id }) => id === justSavedPenanceId),
  );
  useEffect(() => {
    if (!focused || index < 0) return;
    list.current?.scrollToRow(index);
    actions.clearJustSaved();
  }, [focused, index, list, actions]);
  return null;
}

export function PenanceScreen(): ReactElement {
  const scroller = useScroller('tabs');
  const list = useRef<RowListHandle>(null);
  const penances = useAppState((state) => state.penances);
  return (
    <Frame>
      <RowList
        ref={list}
        scroller={scroller}
        initialNumToRender={3}
        data={penances}
        renderItem={renderItem}
        ListHeaderComponent={Header}
        ListFooterComponent={Footer}
      />
      <ScrollToJustSaved list={list} />
    </Frame>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: space.m } });
