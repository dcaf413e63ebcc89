import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { MOTION_MS, size, space } from '../../theme/scales';

/** One pan, since the row never stays open. The library's Swipeable makes the list slower to open. */
export function SwipeToDelete(props: { onSwiped(): void; children: ReactNode }): ReactElement {
  const { onSwiped, children } = props;
  const translateX = useSharedValue(0);
  const [showsBin, setShowsBin] = useState(false);
  const pan = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .onStart(() => scheduleOnRN(setShowsBin, true))
    .onUpdate(({ translationX }) => translateX.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isComplete) => {
      translateX.set(withTiming(0, { duration: MOTION_MS }));
      scheduleOnRN(setShowsBin, false);
      if (isComplete && translationX < -size.target) scheduleOnRN(onSwiped);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={{ transform: [{ translateX }] }}>
        {children}
        {showsBin && (
          <View style={styles.bin}>
            <Icon name="trash-outline" tone="danger" />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bin: { position: 'absolute', left: '105%', top: space.s, bottom: 0, justifyContent: 'center' },
});
