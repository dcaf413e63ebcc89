import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { IconButton } from './Button';
import { layout } from './layout';
import { Problem } from './Notice';

export interface FrameProps {
  /** Shows the Back button. */
  back?: boolean;
  besideBack?: ReactNode;
  /** Pinned at the foot. */
  footer?: ReactNode;
  /** Why what the footer does was refused. */
  problem?: string | null;
  children: ReactNode;
}

export const BackButton = memo(function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />;
});

/** The controls that stay at the top of a screen. */
export function TopBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={[layout.column, fixed.topBar]}>{children}</View>;
}

/** It scrolls within itself when large text would let it take the screen. */
export function Footer(props: ViewProps & Pick<FrameProps, 'problem'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={[useStyles().footer, { marginBottom: bottom, maxHeight: 0.45 * height }]}
      contentContainerStyle={[layout.column, fixed.footerContent]}
      onLayout={props.onLayout}
    >
      <Problem text={props.problem} />
      {props.children}
    </ScrollView>
  );
}

/** The one owner of a screen's insets. Its child is the part that scrolls. */
export function Frame({ back, besideBack, footer, problem, children }: FrameProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[useStyles().frame, { paddingTop: top }]}>
      {back && (
        <TopBar>
          <BackButton />
          {besideBack}
        </TopBar>
      )}
      {children}
      {footer && <Footer problem={problem}>{footer}</Footer>}
    </View>
  );
}

const fixed = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: space.s,
    paddingBottom: space.xs,
  },
  footerContent: { paddingVertical: space.m, gap: space.s },
});

const useStyles = themedStyles((colours) => ({
  frame: { flex: 1, backgroundColor: colours.page },
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.line,
    backgroundColor: colours.page,
  },
}));
