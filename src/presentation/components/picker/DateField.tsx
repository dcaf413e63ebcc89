import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectToday } from '@/application/selectors';

import { useAppState } from '../../hooks/useApp';
import { space } from '../../theme/scales';
import { layout } from '../layout';
import { Text } from '../Text';
import { Picker } from './Picker';

/** The date of a confession, which cannot be in the future. */
export function DateField(props: { value: string; onChange(day: string): void }): ReactElement {
  return (
    <View style={[layout.row, styles.field]}>
      <Text variant="footMinor">Date</Text>
      <Picker label="Date" mode="date" latest={useAppState(selectToday)} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'space-between', paddingLeft: space.xs },
});
