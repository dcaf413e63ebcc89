import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { space } from '../../theme/scales';

export const LEAVE = 'Leave Confession Mode';
const SHOWN_MS = 6000;

/** Floats over the list's foot, so that it moves nothing. */
export function HoldHint(props: { onLeave(): void; onTimeUp(): void }): ReactElement {
  const { onLeave, onTimeUp } = props;
  useEffect(() => {
    const timer = setTimeout(onTimeUp, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [onTimeUp]);

  return (
    <View style={[layout.column, styles.hint]}>
      <Notice announced icon="hand-left-outline" text="Press and hold">
        <Button label={LEAVE} kind="text" variant="footMinor" onPress={onLeave} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { position: 'absolute', bottom: space.s } });
