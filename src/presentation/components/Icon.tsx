import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/useTheme';
import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Always decoration: whatever holds it carries the name. */
export function Icon({ name, tone = 'primary', size = 22 }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colours[tone]} />;
}
