import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { NIGHT } from '../theme/colours';
import { ThemeContext } from '../theme/useTheme';

export function NightTheme(props: { on: boolean; children: ReactElement }): ReactElement {
  if (!props.on) return props.children;
  return (
    <ThemeContext value={NIGHT}>
      <StatusBar style="light" />
      {props.children}
    </ThemeContext>
  );
}
