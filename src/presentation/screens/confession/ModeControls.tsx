import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { selectNextText } from '@/application/actions/mode';
import { CLOSING_ID } from '@/domain/stepping';

import { Button, type ButtonProps } from '../../components/Button';
import { layout } from '../../components/layout';
import { spotOf } from '../../components/press/tapRule';
import { leadingButton, type Reading } from '../../components/reading/useReading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApp, useAppState } from '../../hooks/useApp';
import { useOpen } from '../../navigation/useOpen';
import { size, space } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';

const HOLD_MS = 600;
const HINT_MS = 6000;
const HINT = 'Press and hold Done';
const LEAVE = 'Leave Confession Mode';
const ACTIONS = [{ name: 'leave', label: LEAVE }];
const CONTRITION = 'Act of Contrition';

/** Outlined and not filled, since a bright button of this size would light up a confessional. */
export function LargeButton(props: ButtonProps): ReactElement {
  const style = [styles.main, { borderColor: useTheme().colours.primary }];
  return <Button {...props} kind="tinted" variant="footMain" style={style} />;
}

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
export function ModeControls(props: { reading: Reading; onLeave(): void }): ReactElement {
  const open = useOpen();
  const { mode, attempt } = useApp();
  const next = useAppState(selectNextText);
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
  const pray = (): void => open.screen('ActOfContrition', {});
  const { label, onPress } = next
    ? leadingButton(props.reading, next === CLOSING_ID ? 'Closing words' : 'Next item', () =>
        attempt(mode.openNext()),
      )
    : leadingButton(props.reading, CONTRITION, pray);

  return (
    <>
      <View style={styles.minorRow}>
        {hints > 0 && <HoldHint onLeave={leave} />}
        {hints === 0 && label !== CONTRITION && (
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
          onAccessibilityAction={leave}
          // Without this, VoiceOver and Switch Control would press it with an ordinary short touch.
          onAccessibilityTap={leave}
          delayLongPress={HOLD_MS}
          onLongPress={leave}
          // A key or a switch cannot be brushed by accident, and may not be able to hold.
          onPress={(event) => (spotOf(event) ? setHints(hints + 1) : leave())}
        />
      </View>
      <LargeButton label={label} onPress={endingHint(onPress)} />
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
  main: { minHeight: size.tabBar, borderWidth: 2, paddingHorizontal: space.s },
});
