import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { IconButton } from './Button';
import { layout } from './layout';

export interface FrameProps {
  /** Shows the Back button. */
  back?: boolean;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const BackBar = memo(function BackBar(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[layout.column, fixed.backBar]}>
      <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
    </View>
  );
});

/** The one owner of a screen's insets and keyboard. Its child is the part that scrolls. */
export function Frame({ back, footer, children }: FrameProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={[styles.frame, { paddingTop: top }]}
    >
      {back && <BackBar />}
      {children}
      {footer && (
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.footer, { marginBottom: bottom }]}
          contentContainerStyle={[layout.column, fixed.footerContent]}
        >
          {footer}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

/** Props for whatever scrolls inside a Frame. They keep its end clear of the bars. */
export function useScrollProps(overTabs: boolean = false): ScrollViewProps {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + space.xl + (overTabs ? size.tabBar + space.xl : 0);
  return {
    style: layout.fill,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [layout.column, { paddingBottom }],
  };
}

const fixed = StyleSheet.create({
  backBar: { alignItems: 'flex-start', paddingTop: space.s, paddingBottom: space.xs },
  footerContent: { paddingVertical: space.m, gap: space.s },
});

const useStyles = themedStyles((colours) => ({
  frame: { flex: 1, backgroundColor: colours.page },
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '45%',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.line,
  },
}));
