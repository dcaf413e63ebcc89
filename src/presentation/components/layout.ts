import { Platform, StyleSheet, type ViewProps, type ViewStyle } from 'react-native';

import { size, space } from '../theme/scales';

/** The few arrangements that screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: space.m },
  tight: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  /** Side by side, until large text needs a line for each. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  grow: { flexGrow: 1 },
  target: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  /** In a browser, keeps a screen that is not in front from being painted or reached by keyboard. */
  asleep: Platform.select({ web: { contentVisibility: 'hidden' } as ViewStyle, default: {} }),
  column: {
    width: '100%',
    maxWidth: size.column + 2 * space.l,
    alignSelf: 'center',
    paddingHorizontal: space.l,
  },
});

/** Takes a view away from screen readers and, in a browser, from the keyboard. */
export function outOfReach(hidden: boolean = true): ViewProps {
  return { 'aria-hidden': hidden, ...{ inert: hidden } };
}
