import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { size, space } from '../theme/scales';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { layout, outOfReach } from './layout';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  detail?: string;
  tone?: Tone;
  paywalled?: boolean;
  leading?: ReactNode;
  /** A chevron, unless given. */
  trailing?: ReactNode;
}

/** A row of a Group. Without `onPress` it only informs. */
export function Row(props: Props): ReactElement {
  const { label, detail, tone, paywalled, leading, trailing, ...touchable } = props;
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        <Text tone={tone}>{label}</Text>
        {detail && <Text variant="note">{detail}</Text>}
      </View>
      {paywalled ? <Icon name="lock-closed" tone="dim" size={18} /> : trailing}
    </>
  );
  if (!touchable.onPress) return <View style={[layout.row, styles.row]}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, detail, paywalled && 'locked'].filter(Boolean).join(', ')}
      style={[layout.row, styles.row]}
      {...touchable}
    >
      {content}
      {trailing === undefined && !paywalled && <Icon name="chevron-forward" tone="dim" size={18} />}
    </Touchable>
  );
}

export function ChoiceRow({ chosen, ...row }: Props & { chosen: boolean }): ReactElement {
  const mark = <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} />;
  return <Row role="radio" aria-checked={chosen} leading={mark} trailing={null} {...row} />;
}

/** The whole row is the switch, which makes a target large enough for a thumb. */
export function SwitchRow({ on, ...row }: Props & { on: boolean }): ReactElement {
  const { colours } = useTheme();
  const picture = (
    <View {...outOfReach()} style={styles.picture}>
      <Switch
        value={on}
        trackColor={{ true: colours.primary, false: colours.outline }}
        thumbColor={colours.thumb}
        {...{ activeThumbColor: colours.thumb }}
      />
    </View>
  );
  return <Row role="switch" aria-checked={on} trailing={picture} {...row} />;
}

const styles = StyleSheet.create({
  row: { minHeight: size.row, paddingHorizontal: space.l, paddingVertical: space.s },
  picture: { pointerEvents: 'none' },
});
