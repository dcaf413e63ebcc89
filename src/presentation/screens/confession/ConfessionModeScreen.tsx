import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { selectListRows } from '@/application/selectors';

import { Frame } from '../../components/Frame';
import { layout } from '../../components/layout';
import { RowList } from '../../components/RowList';
import { useScroller } from '../../components/scroll/useScroller';
import { useAsk } from '../../components/sheet/useAsk';
import { useAppState } from '../../hooks/useApp';
import { useAwake } from '../../hooks/useAwake';
import type { ScreenProps } from '../../navigation/routes';
import { useOpen } from '../../navigation/useOpen';
import { HoldHint } from './HoldHint';
import { ModeControls } from './ModeControls';
import { FIRST_ROWS, ModeEnding, ModeOpening, NoItems } from './ModeWords';
import { useStepping } from './useStepping';

export function ConfessionModeScreen({ navigation }: ScreenProps<'ConfessionMode'>): ReactElement {
  const ask = useAsk();
  const open = useOpen();
  const rows = useAppState(selectListRows);
  const scroller = useScroller('footer');
  const { listRef, renderItem, next } = useStepping();
  /** Counts the short taps on Done, each of which shows the hint afresh. */
  const [hint, setHint] = useState(0);
  const hideHint = useCallback(() => setHint(0), []);
  useAwake();

  // Android's Back arrives as GO_BACK. The mode's own ways out pop or replace it.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type === 'GO_BACK') event.preventDefault();
      }),
    [navigation],
  );

  function leave(): void {
    const record = (): void => open.editor('confession', { origin: 'mode' }, 'instead');
    hideHint();
    ask({
      title: 'Did you make your confession?',
      options: [
        { label: 'Yes', kind: 'filled', onChosen: record },
        { label: 'Not now', onChosen: () => navigation.pop() },
      ],
      cancel: 'Stay here',
    });
  }

  const controls = (
    <ModeControls onNext={next} onLeave={leave} onShortTap={() => setHint(hint + 1)} />
  );
  return (
    <Frame footer={controls}>
      <View style={layout.fill}>
        <RowList
          ref={listRef}
          scroller={scroller}
          initialNumToRender={FIRST_ROWS}
          data={rows}
          renderItem={renderItem}
          ListHeaderComponent={ModeOpening}
          ListEmptyComponent={NoItems}
          ListFooterComponent={ModeEnding}
        />
        {hint > 0 && <HoldHint key={hint} onLeave={leave} onOver={hideHint} />}
      </View>
    </Frame>
  );
}
