import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { selectNextStep } from '@/application/actions/mode';
import type { Step } from '@/domain/stepping';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { spotOf } from '../../components/press/tapRule';
import { READ_ON } from '../../components/scroll/reader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppState } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { size, space } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';

const HOLD_MS = 600;
const HINT_MS = 6000;
const HINT = 'Press and hold Done';
const LEAVE = 'Leave Confession Mode';
const ACTIONS = [{ name: 'leave', label: LEAVE }];

const LABELS: Record<Step['to'], string> = {
  row: 'Next item',
  restOfRow: READ_ON,
  closingWords: 'Closing words',
  contrition: 'Act of Contrition',
};

/** It borrows the place beside Done, so that it covers no words and moves nothing. */
function HoldHint({ onLeave }: { onLeave(): void }): ReactElement {
  return (
    <View style={layout.fill}>
      <Text role="alert" variant="footHint" centred style={styles.hint}>
        {HINT}
      </Text>
      <Touchable aria-label={LEAVE} style={[layout.target, styles.underHint]} onPress={onLeave}>
        <Text variant="footHint" tone="primary" centred style={styles.link}>
          {LEAVE}
        </Text>
      </Touchable>
    </View>
  );
}

/** The large button never moves: it leads through the list to the closing words and the prayer. */
export function ModeControls(props: { onNext(): void; onLeave(): void }): ReactElement {
  const open = useOpen();
  const { colours } = useTheme();
  const next = useAppState((state) => selectNextStep(state).to);
  /** Counts the short taps on Done, each of which shows the hint afresh. */
  const [hints, setHints] = useState(0);

  useEffect(() => {
    if (hints === 0) return;
    AccessibilityInfo.announceForAccessibility(HINT);
    const timer = setTimeout(() => setHints(0), HINT_MS);
    return () => clearTimeout(timer);
  }, [hints]);

  const endingHint = (action: () => void) => (): void => {
    setHints(0);
    action();
  };
  const leave = endingHint(props.onLeave);

  return (
    <>
      <View style={styles.minorRow}>
        {hints > 0 && <HoldHint onLeave={leave} />}
        {hints === 0 && next !== 'contrition' && (
          <Button
            label={LABELS.contrition}
            kind="tinted"
            variant="footMinor"
            style={[styles.minor, layout.grow]}
            onPress={() => open.screen('ActOfContrition', {})}
          />
        )}
        <Button
          label="Done"
          kind="tinted"
          variant="footMinor"
          style={[styles.minor, styles.done]}
          accessibilityHint="Press and hold to leave"
          accessibilityActions={ACTIONS}
          onAccessibilityAction={leave}
          // Without this, VoiceOver and Switch Control would press it with an ordinary short touch.
          onAccessibilityTap={leave}
          delayLongPress={HOLD_MS}
          onLongPress={leave}
          // A key or a switch cannot be brushed by accident, and may not be able to hold.
          onPress={(event) => (spotOf(event) ? setHints(hints + 1) : leave())}
        />
      </View>
      <Button
        label={LABELS[next]}
        kind="tinted"
        variant="footMain"
        style={[styles.main, { borderColor: colours.primary }]}
        onPress={endingHint(props.onNext)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  minorRow: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.s },
  minor: { minHeight: size.target, paddingHorizontal: space.s, paddingVertical: space.xs },
  done: { width: '30%' },
  // The hint lies over the top of the link, which keeps a whole thumb's height.
  hint: { position: 'absolute', width: '100%' },
  underHint: { justifyContent: 'flex-end' },
  link: { textDecorationLine: 'underline' },
  // Outlined and not filled, since a bright button of this size would light up a confessional.
  main: { minHeight: size.tabBar, borderWidth: 2, paddingHorizontal: space.s },
});
