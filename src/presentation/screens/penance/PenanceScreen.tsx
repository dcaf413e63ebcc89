import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { selectPenanceDay } from '@/application/selectors';
import { awaitsMark, type Penance } from '@/domain/penance';

import { Button } from '../../components/Button';
import { CollectionHeader } from '../../components/CollectionHeader';
import { DraftNotices } from '../../components/form/DraftNotices';
import { Frame } from '../../components/Frame';
import { RowList, type RowListHandle } from '../../components/RowList';
import type { Scroller } from '../../components/scroll/scroller';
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

interface ScrollProps {
  scroller: Scroller;
  list: RefObject<RowListHandle | null>;
  /** The cards that are drawn, by their penance's id. */
  cards: Map<string, View | null>;
}

/** Apart from the screen, so that a change of tab does not redraw the list. */
function ScrollToJustSaved({ scroller, list, cards }: ScrollProps): null {
  const { penance: actions } = useApp();
  const focused = useIsFocused();
  const id = useAppState((state) => state.justSavedPenanceId);
  const index = useAppState(({ penances }) => penances.findIndex((penance) => penance.id === id));
  useEffect(() => {
    if (!focused || id === null || index < 0) return;
    // A drawn card is measured afresh: what the list noted while it was hidden can be all zeros.
    const card = cards.get(id);
    if (card && index > 0) scroller.bringIntoView(card);
    else list.current?.scrollToRow(index);
    actions.clearJustSaved();
  }, [focused, id, index, scroller, list, cards, actions]);
  return null;
}

export function PenanceScreen(): ReactElement {
  const scroller = useScroller('tabs');
  const list = useRef<RowListHandle>(null);
  const penances = useAppState((state) => state.penances);
  const [cards] = useState(() => new Map<string, View | null>());
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Penance>) => (
      <View ref={(card) => void cards.set(item.id, card)} collapsable={false} style={styles.spaced}>
        <PenanceCard penance={item} />
      </View>
    ),
    [cards],
  );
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
      <ScrollToJustSaved scroller={scroller} list={list} cards={cards} />
    </Frame>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: space.m } });
