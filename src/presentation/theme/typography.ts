import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { PixelRatio, Platform, StyleSheet, type TextStyle } from 'react-native';

/** Each weight is imported by itself, since the package's root would ship them all. */
export const FONTS = {
  'Nunito-SemiBold': Nunito_600SemiBold,
  'Nunito-Bold': Nunito_700Bold,
  'Nunito-ExtraBold': Nunito_800ExtraBold,
  ...Ionicons.font,
};

interface Face {
  family: 'Nunito-SemiBold' | 'Nunito-Bold' | 'Nunito-ExtraBold';
  size: number;
  line: number;
  /** How far the system's text size may enlarge it. Unset means without limit. */
  maxScale?: number;
}

const FACES = {
  figure: { family: 'Nunito-ExtraBold', size: 44, line: 52, maxScale: 1.3 },
  title: { family: 'Nunito-ExtraBold', size: 28, line: 34, maxScale: 1.5 },
  heading: { family: 'Nunito-Bold', size: 22, line: 28, maxScale: 1.75 },
  large: { family: 'Nunito-SemiBold', size: 22, line: 32 },
  label: { family: 'Nunito-Bold', size: 17, line: 22 },
  body: { family: 'Nunito-SemiBold', size: 17, line: 24 },
  detail: { family: 'Nunito-SemiBold', size: 15, line: 21 },
  note: { family: 'Nunito-SemiBold', size: 13, line: 18 },
  // What stays put around a text that is read aloud, and must leave it most of a small screen.
  pinned: { family: 'Nunito-Bold', size: 22, line: 28, maxScale: 1.35 },
  footMain: { family: 'Nunito-Bold', size: 19, line: 24, maxScale: 1.35 },
  footMinor: { family: 'Nunito-Bold', size: 15, line: 20, maxScale: 1.4 },
  footHint: { family: 'Nunito-Bold', size: 13, line: 17, maxScale: 1.2 },
  tab: { family: 'Nunito-Bold', size: 11, line: 14, maxScale: 1.15 },
} satisfies Record<string, Face>;

export type Variant = keyof typeof FACES;

export function maxScaleOf(variant: Variant): number | undefined {
  return (FACES[variant] as Face).maxScale;
}

/** A phone scales points by its text size. A browser does that only for lengths in rem. */
function length(points: number, maxScale?: number): number {
  if (Platform.OS !== 'web') return points;
  const rem = `${points / 16}rem`;
  return (maxScale ? `min(${rem}, ${points * maxScale}px)` : rem) as unknown as number;
}

/** The height of one line of large text, at the text size that is now set. */
export function largeLineHeight(): number {
  if (Platform.OS !== 'web') return FACES.large.line * PixelRatio.getFontScale();
  return (FACES.large.line / 16) * parseFloat(getComputedStyle(document.documentElement).fontSize);
}

function styleOf({ family, size, line, maxScale }: Face): TextStyle {
  return {
    fontFamily: family,
    fontSize: length(size, maxScale),
    lineHeight: length(line, maxScale),
  };
}

export const typeStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(FACES).map(([name, face]) => [name, styleOf(face)])),
) as Record<Variant, TextStyle>;
