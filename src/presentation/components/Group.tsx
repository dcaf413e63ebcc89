import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { corner, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { Footnote } from './Notice';
import { Text } from './Text';

interface Props {
  caption?: string;
  note?: string | null;
  /** Its rows are one set of choices. */
  radio?: boolean;
  /** A row under the others that is not one of the choices. */
  lastRow?: ReactNode;
  children: ReactNode;
}

/** A bordered group of rows. */
export function Group({ caption, note, radio, lastRow, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {caption && (
        <Text variant="note" level={2} style={styles.caption}>
          {caption}
        </Text>
      )}
      <View style={styles.box}>
        <View {...(radio && { role: 'radiogroup', 'aria-label': caption })}>
          {Children.toArray(children).map((row, index) => (
            <View key={(row as ReactElement).key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))}
        </View>
        {lastRow && <View style={styles.divided}>{lastRow}</View>}
      </View>
      {note && <Footnote>{note}</Footnote>}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { gap: space.s },
  caption: { paddingTop: space.s, paddingHorizontal: space.xs },
  box: {
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: corner.button,
    backgroundColor: colours.card,
  },
  divided: { borderTopWidth: 1, borderColor: colours.line },
}));
