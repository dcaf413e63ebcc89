import { useCallback, useEffect, useState, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackKey } from '../../hooks/useBackKey';
import { corner, MOTION_MS, size, space } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { layout } from '../layout';
import { Text } from '../Text';
import { moveFocusTo } from './focus';
import type { Question } from './useAsk';

function useRise(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      if (still) return;
      offset.setValue(space.xxl);
      const useNativeDriver = Platform.OS !== 'web';
      Animated.timing(offset, { toValue: 0, duration: MOTION_MS, useNativeDriver }).start();
    });
  }, [offset]);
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
  // This keeps a confirmation's Delete from landing under the thumb that chose Delete in a menu.
  const sideBySide = options.length === 1;

  const dismiss = useCallback(() => {
    onClose();
    onCancel?.();
  }, [onClose, onCancel]);
  useBackKey(dismiss);

  return (
    <View style={styles.overlay}>
      <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={dismiss} />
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
          <View style={sideBySide ? [layout.wrap, styles.cancelFirst] : styles.stacked}>
            {options.map(({ label, kind = 'text', onChosen }) => (
              <Button
                key={label}
                label={label}
                kind={kind}
                style={[layout.grow, kind !== 'filled' && styles.outlined]}
                onPress={() => {
                  onClose();
                  onChosen();
                }}
              />
            ))}
            <Button label={cancel} kind="tinted" style={layout.grow} onPress={dismiss} />
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim },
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
  cancelFirst: { flexDirection: 'row-reverse' },
  outlined: { borderWidth: 1, borderColor: colours.line },
}));
