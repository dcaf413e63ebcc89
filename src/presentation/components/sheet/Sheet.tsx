import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReduceMotion } from '../../hooks/useAccessibilitySetting';
import { useBackKey } from '../../hooks/useBackKey';
import { corner, MOTION_MS, size, space } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { moveFocusTo } from './focus';
import type { Question } from './useAsk';

function useRise(): Animated.Value {
  const still = useReduceMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : space.xxl));
  useEffect(() => {
    if (still) return offset.setValue(0);
    const [easing, useNativeDriver] = [Easing.out(Easing.cubic), Platform.OS !== 'web'];
    Animated.timing(offset, { toValue: 0, duration: MOTION_MS, easing, useNativeDriver }).start();
  }, [offset, still]);
  return offset;
}

export function Sheet({
  question,
  onClose,
}: {
  question: Question;
  onClose(): void;
}): ReactElement {
  const { title, message, options, cancel = 'Cancel', onCancel } = question;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const translateY = useRise();

  const dismiss = useCallback(() => {
    onClose();
    onCancel?.();
  }, [onClose, onCancel]);
  useBackKey(dismiss);

  return (
    <View style={styles.overlay}>
      <Touchable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={dismiss} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.sheet, { paddingBottom: bottom, transform: [{ translateY }] }]}
      >
        <View style={styles.handle} />
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text ref={moveFocusTo} variant="heading" level={1} centred>
            {title}
          </Text>
          {message && (
            <Text tone="dim" centred>
              {message}
            </Text>
          )}
          <View style={styles.stacked}>
            {options.map(({ label, kind = 'text', onChosen }) => (
              <Button
                key={label}
                label={label}
                kind={kind}
                style={kind !== 'filled' && styles.outlined}
                onPress={() => {
                  onClose();
                  onChosen();
                }}
              />
            ))}
            <Button label={cancel} kind="tinted" onPress={dismiss} />
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colours.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '88%',
    alignSelf: 'center',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: colours.card,
  },
  handle: {
    width: 40,
    height: space.xs,
    alignSelf: 'center',
    marginTop: space.m,
    borderRadius: corner.full,
    backgroundColor: colours.line,
  },
  content: { padding: space.l, gap: space.m },
  stacked: { gap: space.s },
  outlined: { borderWidth: 1, borderColor: colours.line },
}));
