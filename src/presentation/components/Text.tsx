import type { ComponentProps, ReactElement, Ref } from 'react';
import { Text as NativeText } from 'react-native';

import { maxScaleOf, typeStyles, type Variant } from '../theme/typography';
import { themedStyles } from '../theme/useTheme';

export type Tone = 'text' | 'dim' | 'primary' | 'onPrimary' | 'danger';

interface Props extends ComponentProps<typeof NativeText> {
  ref?: Ref<NativeText>;
  variant?: Variant;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2;
}

export function Text({ variant = 'body', centred, level, style, ...props }: Props): ReactElement {
  const { tone = variant === 'note' ? 'dim' : 'text', ...rest } = props;
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[typeStyles[variant], styles[tone], centred && styles.centred, style]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  text: { color: colours.text },
  dim: { color: colours.dim },
  primary: { color: colours.primary },
  onPrimary: { color: colours.onPrimary },
  danger: { color: colours.danger },
  centred: { textAlign: 'center' },
}));
