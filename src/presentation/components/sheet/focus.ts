import { AccessibilityInfo, type Text } from 'react-native';

export function moveFocusTo(heading: Text | null): void {
  if (heading) AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}

/** A phone's screen reader finds its own place again when a sheet closes. */
export function rememberFocus(): () => void {
  return () => {};
}
