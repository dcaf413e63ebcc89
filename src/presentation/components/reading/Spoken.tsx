import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

/** A rule down the side tells words that the person says from the app's directions. */
export function Spoken({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().ruled}>{children}</View>;
}

const useStyles = themedStyles((colours) => ({
  ruled: { gap: space.s, paddingLeft: space.m, borderLeftWidth: 2, borderColor: colours.outline },
}));
