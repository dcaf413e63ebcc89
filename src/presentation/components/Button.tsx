import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { corner, size, space } from '../theme/scales';
import type { Variant } from '../theme/typography';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonKind = 'filled' | 'tinted' | 'text' | 'danger';

const TONES: Record<ButtonKind, Tone> = {
  filled: 'onPrimary',
  tinted: 'primary',
  text: 'primary',
  danger: 'danger',
};

export interface ButtonProps extends TouchableProps {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  /** Shows a spinner, for a wait that is long enough to see. */
  waiting?: boolean;
  variant?: Variant;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, kind = 'filled', icon, waiting, variant = 'label', ...rest } = props;
  const styles = useStyles();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-busy={waiting}
      aria-label={label}
      {...rest}
      style={[styles.button, styles[kind], rest.style]}
    >
      {waiting ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={19} />}
      <Text variant={variant} tone={tone} centred style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  /** Without the tinted circle. */
  bare?: boolean;
}

export function IconButton({ label, icon, bare, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...rest} style={[layout.target, !bare && styles.circle]}>
      <Icon name={icon} tone={bare ? 'dim' : 'primary'} />
    </Touchable>
  );
}

export function Spinner({ tone = 'primary' }: { tone?: Tone }): ReactElement {
  return <ActivityIndicator aria-label="Waiting" color={useTheme().colours[tone]} />;
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: corner.button,
  },
  filled: { backgroundColor: colours.primary },
  tinted: { backgroundColor: colours.tint },
  text: {},
  danger: {},
  circle: { borderRadius: corner.full, backgroundColor: colours.tint },
}));
