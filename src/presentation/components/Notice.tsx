import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { corner, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

/** Why something was refused or failed. It is announced. */
export function Problem({ text }: { text?: string | null }): ReactElement | null {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View style={layout.row}>
      <Icon name="alert-circle-outline" tone="danger" />
      <Text role="alert" variant="detail" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

interface Props {
  icon: IconName;
  text: string;
  /** For one that appears in answer to something the person did. */
  announced?: boolean;
  children?: ReactNode;
}

export function Notice({ icon, text, announced, children }: Props): ReactElement {
  useAnnouncement(announced ? text : null);
  return (
    <View style={useStyles().notice}>
      <View style={layout.row}>
        <Icon name={icon} />
        <Text role={announced ? 'alert' : undefined} variant="detail" style={layout.fill}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="note" style={useStyles().footnote}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  notice: { padding: space.m, borderRadius: corner.button, backgroundColor: colours.tint },
  footnote: { paddingHorizontal: space.xs },
}));
