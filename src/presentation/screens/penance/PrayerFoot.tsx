import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { space } from '../../theme/scales';

type Props = { aside: ButtonProps | false; onward: ButtonProps };

export function PrayerFoot({ aside, onward }: Props): ReactElement {
  return (
    <View style={styles.pair}>
      {aside && <Button kind="tinted" variant="footMain" style={styles.half} {...aside} />}
      <Button variant="footMain" style={styles.half} {...onward} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  // Equal halves, so that neither moves when the label changes.
  half: { flex: 1, paddingHorizontal: space.xs },
});
