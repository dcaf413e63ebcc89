import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectListRows, selectModeIndex } from '@/application/selectors';
import type { State } from '@/application/state';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { spotOf } from '../../components/press/tapRule';
import { useAppState } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { size, space } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import { LEAVE } from './HoldHint';

const HOLD_MS = 600;
const ACTIONS = [{ name: 'leave', label: LEAVE }];
const CONTRITION = 'Act of Contrition';

function selectNextLabel(state: State): string {
  const rows = selectListRows(state);
  if (selectModeIndex(state) + 1 < rows.length) return 'Next item';
  return state.modeProgress.closed || rows.length === 0 ? CONTRITION : 'Closing words';
}

interface Props {
  onNext(): void;
  onLeave(): void;
  onShortTap(): void;
}

/** The large button never moves: it leads through the list to the closing words and the prayer. */
export function ModeControls({ onNext, onLeave, onShortTap }: Props): ReactElement {
  const open = useOpen();
  const { colours } = useTheme();
  const nextLabel = useAppState(selectNextLabel);
  const pray = (): void => open.screen('ActOfContrition', {});

  return (
    <>
      <View style={styles.minorRow}>
        {nextLabel !== CONTRITION && (
          <Button
            label={CONTRITION}
            kind="tinted"
            variant="footMinor"
            style={[styles.minor, layout.grow]}
            onPress={pray}
          />
        )}
        <Button
          label="Done"
          kind="tinted"
          variant="footMinor"
          style={[styles.minor, styles.done]}
          accessibilityHint="Press and hold to leave"
          accessibilityActions={ACTIONS}
          onAccessibilityAction={onLeave}
          delayLongPress={HOLD_MS}
          onLongPress={onLeave}
          // A key or a switch cannot be brushed by accident, and may not be able to hold.
          onPress={(event) => (spotOf(event) ? onShortTap() : onLeave())}
        />
      </View>
      <Button
        label={nextLabel}
        kind="tinted"
        variant="footMain"
        style={[styles.main, { borderColor: colours.primary }]}
        onPress={nextLabel === CONTRITION ? pray : onNext}
      />
    </>
  );
}

const styles = StyleSheet.create({
  minorRow: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.s },
  minor: { minHeight: size.target, paddingHorizontal: space.s, paddingVertical: space.xs },
  done: { width: '30%' },
  // Outlined and not filled, since a bright button of this size would light up a confessional.
  main: { minHeight: size.tabBar, borderWidth: 2, paddingHorizontal: space.s },
});
