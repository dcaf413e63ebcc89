import { useState, type ReactElement } from 'react';
import { Platform, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { characterCount, FIELD_CAPACITY, pasteRefusal, type TextRule } from '@/domain/text';
import { numeral } from '@/domain/wording';

import { corner, size, space } from '../theme/scales';
import { typeStyles } from '../theme/typography';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Problem } from './Notice';
import { useFieldTaps } from './press/useFieldTaps';
import { Text } from './Text';

const PRIVATE: TextInputProps = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  textContentType: 'none',
  importantForAutofill: 'no',
  disableFullscreenUI: true,
};

/** The system cuts a huge paste to this before laying it out. What is left is still turned away. */
const CUT_AT = FIELD_CAPACITY + 100;

interface Props extends Pick<
  TextInputProps,
  'autoFocus' | 'autoCapitalize' | 'inputMode' | 'onKeyPress'
> {
  label: string;
  value: string;
  onChange(value: string): void;
  /** Shows a counter. Text past the rule's limit stays in the field, for Save to refuse. */
  rule?: TextRule;
  /** How tall a field of several lines begins. It grows with its text, and the page scrolls. */
  height?: 'short' | 'tall' | 'page';
}

export function TextField({ label, value, onChange, rule, height, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const taps = useFieldTaps(!!rest.autoFocus);
  const [turnedAway, setTurnedAway] = useState<string | null>(null);

  function onChangeText(next: string): void {
    const refusal = pasteRefusal(next, rule);
    setTurnedAway(refusal);
    if (!refusal) onChange(next);
  }

  return (
    <View style={styles.field} {...taps.around}>
      <View style={styles.above}>
        <Text variant="note">{label}</Text>
        {rule && <Counter count={characterCount(value)} max={rule.max} />}
      </View>
      <TextInput
        {...PRIVATE}
        {...rest}
        {...taps.field}
        aria-label={label}
        value={value}
        maxLength={CUT_AT}
        multiline={!!height}
        scrollEnabled={!height}
        onChangeText={onChangeText}
        keyboardAppearance={scheme}
        style={[typeStyles.body, styles.input, height && [styles.growing, styles[height]]]}
      />
      <Problem text={turnedAway} />
    </View>
  );
}

function Counter({ count, max }: { count: number; max: number }): ReactElement {
  const over = count > max;
  return (
    <Text variant="note" tone={over ? 'danger' : 'dim'}>
      {`${numeral(count)} / ${numeral(max)}${over ? ', too long' : ''}`}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: space.s },
  above: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
  input: {
    minHeight: size.button,
    padding: space.m,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: corner.input,
    color: colours.text,
    backgroundColor: colours.card,
    outlineColor: colours.primary,
  },
  growing: {
    textAlignVertical: 'top',
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  short: { minHeight: 84 },
  tall: { minHeight: 180 },
  page: { minHeight: 400 },
}));
