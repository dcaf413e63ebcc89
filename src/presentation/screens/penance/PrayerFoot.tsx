import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Problem } from '../../components/Notice';
import { space } from '../../theme/scales';

interface Props {
  problem: string | null;
  aside: ButtonProps | false;
  onward: ButtonProps;
}

export function PrayerFoot({ problem, aside, onward }: Props): ReactElement {
  return (
    <>
      <Problem text={problem} />
      <View style={styles.pair}>
        {aside && <Button kind="tinted" variant="footMain" style={styles.half} {...aside} />}
        <Button variant="footMain" style={styles.half} {...onward} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  // Equal halves, so that neither moves when the label changes.
  half: { flex: 1, paddingHorizontal: space.xs },
});
