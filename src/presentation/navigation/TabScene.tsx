import { useIsFocused } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '../components/layout';

/** A tab is first drawn when it is visited, so nothing runs behind Home to delay the first tap. */
export function TabScene({ children }: { children: ReactElement }): ReactElement {
  return <View style={[layout.fill, !useIsFocused() && layout.asleep]}>{children}</View>;
}
