import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Toast from 'react-native-root-toast';

import { useApp, useAppState } from '../hooks/useApp';
import { DARK } from '../theme/colours';
import { corner, size, space } from '../theme/scales';
import { typeStyles } from '../theme/typography';

const SHOWN_MS = 4000;

/** Shows the application's notice for a few seconds, above the tab bar, and announces it. */
export function Toaster(): null {
  const { store } = useApp();
  const notice = useAppState((state) => (state.locked ? null : state.notice));

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const toast = Toast.show(notice.text, {
      duration: 0,
      position: -(size.tabBar + space.xxxl),
      animation: false,
      shadow: false,
      opacity: 1,
      backgroundColor: DARK.colours.line,
      textColor: DARK.colours.text,
      textStyle: typeStyles.detail,
      containerStyle: styles.toast,
    });
    const timer = setTimeout(() => store.setState({ notice: null }), SHOWN_MS);
    return () => {
      clearTimeout(timer);
      Toast.hide(toast);
    };
  }, [notice, store]);

  return null;
}

const styles = StyleSheet.create({
  toast: { paddingVertical: space.m, paddingHorizontal: space.l, borderRadius: corner.button },
});
