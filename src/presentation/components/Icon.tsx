import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../theme/useTheme';
import type { Tone } from './Text';

/** Any of Ionicons. Write a name whole: the build ships only those that it finds quoted in `src`. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Always decoration: whatever holds it carries the name. */
export function Icon({ name, tone = 'primary', size = 22 }: Props): ReactElement {
  const color = useTheme().colours[tone];
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'Ionicons', userSelect: 'none' } });
