import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Note } from '@/content/notes';

import { corner, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, styles.roomy]}>{children}</View>;
}

export function NoteCard({ title, body }: Note): ReactElement {
  return (
    <Card>
      <View style={layout.tight}>
        <Text variant="label" level={2}>
          {title}
        </Text>
        <Text tone="dim">{body}</Text>
      </View>
    </Card>
  );
}

export function NoteCards({ notes }: { notes: Note[] }): ReactNode {
  return notes.map((note, index) => <NoteCard key={index} {...note} />);
}

interface LinkCardProps {
  icon: IconName;
  title: string;
  detail: string;
  paywalled?: boolean;
  onPress(): void;
}

export function LinkCard({ icon, title, detail, paywalled, onPress }: LinkCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${title}, ${detail}${paywalled ? ', locked' : ''}`}
      style={[styles.surface, layout.row, styles.link]}
      onPress={onPress}
    >
      <View style={styles.square}>
        <Icon name={icon} />
      </View>
      <View style={layout.fill}>
        <Text variant="label">{title}</Text>
        <Text variant="note">{detail}</Text>
      </View>
      <Icon name={paywalled ? 'lock-closed' : 'chevron-forward'} tone="dim" size={18} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  surface: { borderRadius: corner.card, backgroundColor: colours.card, boxShadow: colours.shadow },
  roomy: { padding: space.l, gap: space.m },
  link: { paddingVertical: space.m, paddingHorizontal: space.l },
  square: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.input,
    backgroundColor: colours.tint,
  },
}));
