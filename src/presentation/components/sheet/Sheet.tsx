import { useCallback, type ReactElement } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '../../hooks/useApp';
import { useBackKey } from '../../hooks/useBackKey';
import { useEased } from '../../hooks/useEased';
import { corner, size, space } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { moveFocusTo } from './focus';
import type { Question } from './useAsk';

type Props = { question: Question; onClose(): void };

export function Sheet({ question, onClose }: Props): ReactElement {
  const { attempt } = useApp();
  const { title, message, options, cancel = 'Cancel', onCancel } = question;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const translateY = useEased(0, space.xxl);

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
                  void attempt(onChosen());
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
