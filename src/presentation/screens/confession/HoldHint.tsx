import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useApp } from '../../hooks/useApp';
import { space } from '../../theme/scales';

export const LEAVE = 'Leave Confession Mode';
const SHOWN_MS = 6000;

/** Floats over the list's foot, so that it moves nothing, and gives way to the next item. */
export function HoldHint(props: { onLeave(): void; onOver(): void }): ReactElement {
  const { onLeave, onOver } = props;
  const { memory } = useApp();
  useEffect(() => {
    const timer = setTimeout(onOver, SHOWN_MS);
    const unsubscribe = memory.subscribe((state, before) => {
      if (state.modeProgress !== before.modeProgress) onOver();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [memory, onOver]);

  return (
    <View testID="hold-hint" style={[layout.column, styles.hint]}>
      <Notice announced icon="hand-left-outline" text="Press and hold">
        <Button label={LEAVE} kind="text" variant="footMinor" onPress={onLeave} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { position: 'absolute', bottom: space.s } });
