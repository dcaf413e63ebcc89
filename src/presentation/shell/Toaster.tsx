import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RootSiblingParent } from 'react-native-root-siblings';
import Toast from 'react-native-root-toast';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '../hooks/useApp';
import { DARK } from '../theme/colours';
import { corner, space } from '../theme/scales';
import { typeStyles } from '../theme/typography';

/** Clear of the tab bar's raised centre, and of the tallest foot. */
const ABOVE_THE_FOOT = 148;

const readingTime = (text: string): number => 1500 + 60 * text.length;

/** Shows and announces the application's toast, where it covers no title and no pinned control. */
export function Toaster({ toast }: { toast: { text: string } }): ReactElement {
  const { dismissToast } = useApp();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const shown = Toast.show(toast.text, {
      duration: 0,
      position: -(bottom + ABOVE_THE_FOOT),
      animation: false,
      shadow: false,
      opacity: 1,
      backgroundColor: DARK.colours.line,
      textColor: DARK.colours.text,
      textStyle: typeStyles.detail,
      containerStyle: styles.toast,
    });
    const timer = setTimeout(dismissToast, readingTime(toast.text));
    return () => {
      clearTimeout(timer);
      Toast.hide(shown);
    };
  }, [toast, dismissToast, bottom]);

  return (
    <View id="toasts" style={styles.layer}>
      <RootSiblingParent>{null}</RootSiblingParent>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  toast: { paddingVertical: space.m, paddingHorizontal: space.l, borderRadius: corner.button },
});
