import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/Button';
import { useOpen } from '../../navigation/useOpen';

export function AnxiousLink({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const open = useOpen();
  return (
    <Button
      label="Feeling anxious?"
      kind="text"
      style={style}
      onPress={() => open.screen('Help', {})}
    />
  );
}
