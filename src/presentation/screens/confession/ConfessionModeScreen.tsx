import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import { selectNextStep } from '@/application/actions/mode';
import { selectListRows } from '@/application/selectors';
import type { ListRow } from '@/domain/list';

import { Frame } from '../../components/Frame';
import { itemRowProps, MaskedRow } from '../../components/MaskedRow';
import { RowList, type RowListHandle } from '../../components/RowList';
import { createReader, ReaderContext } from '../../components/scroll/reader';
import { useScroller } from '../../components/scroll/useScroller';
import { useAsk } from '../../components/sheet/useAsk';
import { useApp, useAppState } from '../../hooks/useApp';
import { useAwake } from '../../hooks/useAwake';
import { useScreenMemory } from '../../hooks/useScreenMemory';
import type { ScreenProps } from '../../navigation/routes';
import { useOpen } from '../../navigation/useOpen';
import { ModeControls } from './ModeControls';
import { ModeEnding, ModeOpening, NoItems } from './ModeWords';

/** As many rows as fill a large phone under the opening words. */
const FIRST_ROWS = 7;

interface RowProps {
  row: ListRow;
  index: number;
  drawnIds: Set<string>;
}

const ModeRow = memo(function ModeRow({ row, index, drawnIds }: RowProps): ReactElement {
  const progress = useAppState(({ modeProgress: { place, shown } }) =>
    place === row.id ? 'current' : shown.has(row.id) ? 'passed' : undefined,
  );
  useEffect(() => {
    drawnIds.add(row.id);
    return () => void drawnIds.delete(row.id);
  }, [drawnIds, row.id]);
  return <MaskedRow large screen="mode" progress={progress} {...itemRowProps(row, index)} />;
});

export function ConfessionModeScreen({ navigation }: ScreenProps<'ConfessionMode'>): ReactElement {
  const { mode, memory, attempt } = useApp();
  const ask = useAsk();
  const open = useOpen();
  const rows = useAppState(selectListRows);
  const scroller = useScroller('footer');
  const scrolledTo = useScreenMemory('scroll');
  const [reader] = useState(() => createReader(scroller));
  const list = useRef<RowListHandle>(null);
  const [drawnIds] = useState(() => new Set<string>());
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ListRow>) => (
      <ModeRow row={item} index={index} drawnIds={drawnIds} />
    ),
    [drawnIds],
  );
  useAwake();

  // Android's Back arrives as GO_BACK. The mode's own ways out pop it, or reset the stack.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type === 'GO_BACK') event.preventDefault();
      }),
    [navigation],
  );

  // The lock remembers how far the list was scrolled. After a kill there is only the place.
  useEffect(() => {
    const state = memory.getState();
    const index = selectListRows(state).findIndex(({ id }) => id === state.modeProgress.place);
    if (index > 0 && scrolledTo.get() === undefined) list.current?.scrollToRow(index);
  }, [memory, scrolledTo]);

  function next(): void {
    const step = selectNextStep(memory.getState());
    // A row brings itself into view, but after a long scroll it has to be drawn first.
    if ('id' in step && !drawnIds.has(step.id)) list.current?.scrollToRow(step.index);
    if (step.to === 'restOfRow') reader.readOn();
    else if (step.to === 'contrition') open.screen('ActOfContrition', {});
    else void attempt(mode.step());
  }

  function leave(): void {
    ask({
      title: 'Did you make your confession?',
      options: [
        { label: 'Yes', kind: 'filled', onChosen: () => open.afterConfession('mode') },
        { label: 'Not now', onChosen: () => navigation.pop() },
      ],
      cancel: 'Stay here',
    });
  }

  return (
    <Frame footer={<ModeControls onNext={next} onLeave={leave} />}>
      <ReaderContext value={reader}>
        <RowList
          ref={list}
          scroller={scroller}
          initialNumToRender={FIRST_ROWS}
          data={rows}
          renderItem={renderItem}
          ListHeaderComponent={ModeOpening}
          ListEmptyComponent={NoItems}
          ListFooterComponent={ModeEnding}
        />
      </ReaderContext>
    </Frame>
  );
}
