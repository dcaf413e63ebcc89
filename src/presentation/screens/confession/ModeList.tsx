import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { selectDaysSince, selectListRows, selectToday } from '@/application/selectors';
import { OPENING_WORDS } from '@/content/confessionWords';
import type { ListRow } from '@/domain/list';
import { sinceLastSentence } from '@/domain/sinceLast';

import { Button } from '../../components/Button';
import { TopBar } from '../../components/Frame';
import { outOfReach } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Spoken } from '../../components/reading/Spoken';
import { itemLooks, RowFace } from '../../components/RowFace';
import { RowList } from '../../components/RowList';
import { usedCues } from '../../components/scroll/InView';
import { useScroller } from '../../components/scroll/useScroller';
import { Text } from '../../components/Text';
import { useScreenReader } from '../../hooks/useAccessibilitySetting';
import { useApp, useAppState } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { space } from '../../theme/scales';
import { AnxiousLink } from '../examination/AnxiousLink';

const HEADPHONES = 'An item that you reveal is read aloud. You may want to use headphones.';

const Opening = memo(function Opening(): ReactElement {
  const days = useAppState(selectDaysSince);
  const readsAloud = useScreenReader();
  const since = (
    <Text variant="pinned" tone="primary">
      {sinceLastSentence(days)}
    </Text>
  );
  return (
    <View style={styles.opening}>
      {readsAloud && <Notice announced icon="headset-outline" text={HEADPHONES} />}
      <Spoken>
        <Text variant="pinned" level={1}>
          {OPENING_WORDS}
        </Text>
        {days === null && since}
      </Spoken>
      {days === null ? <Text variant="note">Not set: a rough guess is enough.</Text> : since}
    </View>
  );
});

function NoItems(): ReactElement {
  return <Text tone="dim">Your list is empty. Speak in your own words; the priest will help.</Text>;
}

const SEEK_MS = 100;

type RowProps = { row: ListRow; index: number; cue: object | null };

const ModeRow = memo(function ModeRow({ row, index, cue }: RowProps): ReactElement {
  const { mode, attempt } = useApp();
  const progress = useAppState(({ modeProgress: { place, passed } }) =>
    place === row.id ? 'current' : passed.has(row.id) ? 'passed' : undefined,
  );
  const open = (): void => void attempt(mode.openRow(row.id));
  return <RowFace large {...itemLooks(row, index)} progress={progress} cue={cue} onPress={open} />;
});

/** The opening words and the masked list. It keeps its layout, unseen, while a text is open. */
export const ModeList = memo(function ModeList({ hidden }: { hidden: boolean }): ReactElement {
  const open = useOpen();
  const rows = useAppState(selectListRows);
  const today = useAppState(selectToday);
  const isShowing = useIsFocused() && !hidden;
  const place = useAppState(
    ({ phase, modeProgress }) => isShowing && phase === 'active' && modeProgress.place,
  );
  const placeIndex = rows.findIndex(({ id }) => id === place);
  const cue = useMemo(() => (placeIndex < 0 ? null : { index: placeIndex }), [placeIndex]);
  const scroller = useScroller('footer');
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ListRow>) => (
      <ModeRow row={item} index={index} cue={cue?.index === index ? cue : null} />
    ),
    [cue],
  );

  // The place's row brings itself into view, but one that is far away has to be drawn first.
  useEffect(() => {
    if (!cue) return;
    const seeking = setInterval(() => {
      if (usedCues.has(cue)) clearInterval(seeking);
      else scroller.scrollTowardRow(cue.index);
    }, SEEK_MS);
    return () => clearInterval(seeking);
  }, [cue, scroller]);

  return (
    <View style={[StyleSheet.absoluteFill, hidden && styles.hidden]} {...outOfReach(hidden)}>
      <TopBar>
        <Button
          label="Add"
          icon="add"
          {...LINK}
          onPress={() => open.editor('item', { addedInModeOn: today })}
        />
        <AnxiousLink {...LINK} />
      </TopBar>
      <RowList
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
