import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { selectOpenText } from '@/application/actions/mode';
import { selectListRows, selectSinceLast } from '@/application/selectors';
import type { State } from '@/application/state';
import { OPENING_WORDS } from '@/content/confessionWords';
import type { ListRow } from '@/domain/list';
import { sinceLastSentence } from '@/domain/sinceLast';

import { Button } from '../../components/Button';
import { TopBar } from '../../components/Frame';
import { outOfReach } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Spoken } from '../../components/reading/Spoken';
import { itemLooks, RowFace } from '../../components/RowFace';
import { RowList, type RowListHandle } from '../../components/RowList';
import { useScroller } from '../../components/scroll/useScroller';
import { Text } from '../../components/Text';
import { useScreenReader } from '../../hooks/useAccessibilitySetting';
import { useApp, useAppState } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { space } from '../../theme/scales';
import { AnxiousLink } from '../examination/AnxiousLink';

const HEADPHONES = 'An item that you reveal is read aloud. You may want to use headphones.';

const Opening = memo(function Opening(): ReactElement {
  const since = useAppState(useShallow(selectSinceLast));
  const readsAloud = useScreenReader();
  return (
    <View style={styles.opening}>
      {readsAloud && <Notice announced icon="headset-outline" text={HEADPHONES} />}
      <Spoken>
        <Text variant="pinned" level={1}>
          {OPENING_WORDS}
        </Text>
      </Spoken>
      <Text variant="pinned" tone="primary">
        {sinceLastSentence(since)}
      </Text>
      {!since && <Text tone="dim">Not set: a rough guess is enough.</Text>}
    </View>
  );
});

function NoItems(): ReactElement {
  return <Text tone="dim">Your list is empty. Speak in your own words; the priest will help.</Text>;
}

/** The row to bring into view, each time that the list comes back. */
const selectPlaceToShow = (state: State): string | null =>
  selectOpenText(state) ? null : state.modeProgress.place;

const ModeRow = memo(function ModeRow({
  row,
  index,
}: {
  row: ListRow;
  index: number;
}): ReactElement {
  const { mode, attempt } = useApp();
  const progress = useAppState(({ modeProgress: { place, passed } }) =>
    place === row.id ? 'current' : passed.has(row.id) ? 'passed' : undefined,
  );
  const cue = useAppState((state) =>
    selectPlaceToShow(state) === row.id ? state.modeProgress : null,
  );
  const open = (): void => void attempt(mode.openRow(row.id));
  return <RowFace large {...itemLooks(row, index)} progress={progress} cue={cue} onPress={open} />;
});

const renderItem = ({ item, index }: ListRenderItemInfo<ListRow>): ReactElement => (
  <ModeRow row={item} index={index} />
);

/** The opening words and the masked list. It keeps its layout, unseen, while a text is open. */
export const ModeList = memo(function ModeList({ hidden }: { hidden: boolean }): ReactElement {
  const open = useOpen();
  const rows = useAppState(selectListRows);
  const place = useAppState(selectPlaceToShow);
  const placeIndex = rows.findIndex(({ id }) => id === place);
  const scroller = useScroller('footer');
  const list = useRef<RowListHandle>(null);

  // A row brings itself into view, but one far down the list has to be drawn first.
  useEffect(() => {
    if (placeIndex >= 0) list.current?.scrollToRow(placeIndex);
  }, [placeIndex]);

  return (
    <View style={[StyleSheet.absoluteFill, hidden && styles.hidden]} {...outOfReach(hidden)}>
      <TopBar>
        <Button label="Add" icon="add" {...LINK} onPress={() => open.editor('item', {})} />
        <AnxiousLink {...LINK} />
      </TopBar>
      <RowList
        ref={list}
        scroller={scroller}
        data={rows}
        renderItem={renderItem}
        ListHeaderComponent={Opening}
        ListEmptyComponent={NoItems}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  opening: { paddingBottom: space.m, gap: space.s },
  hidden: { opacity: 0, pointerEvents: 'none' },
  link: { paddingHorizontal: 0 },
});

const LINK = { kind: 'text', variant: 'footMinor', style: styles.link } as const;
