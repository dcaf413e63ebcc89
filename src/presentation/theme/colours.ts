import palette from './palette.json';

export type Colours = typeof LIGHT_COLOURS;

export interface Theme {
  scheme: 'light' | 'dark';
  colours: Colours;
  /** Dark for the confessional, whatever the phone's setting. Screens opened from it stay so. */
  night?: boolean;
}

const LIGHT_COLOURS = {
  page: palette.paper,
  card: palette.white,
  tint: palette.violetMist,
  line: palette.linen,
  /** The edge of something that can be typed in, which needs a contrast of 3. */
  outline: palette.heather,
  text: palette.aubergine,
  dim: palette.dusk,
  primary: palette.violet,
  onPrimary: palette.white,
  danger: palette.garnet,
  thumb: palette.white,
  scrim: `${palette.midnight}80`,
  shadow: `0 2px 10px ${palette.aubergine}12` as string | undefined,
};

const DARK_COLOURS: Colours = {
  page: palette.midnight,
  card: palette.nave,
  tint: palette.violetShade,
  line: palette.pew,
  outline: palette.heather,
  text: palette.candle,
  dim: palette.ash,
  primary: palette.lavender,
  onPrimary: palette.midnight,
  danger: palette.rose,
  thumb: palette.candle,
  scrim: `${palette.black}B3`,
  shadow: undefined,
};

export const LIGHT: Theme = { scheme: 'light', colours: LIGHT_COLOURS };
export const DARK: Theme = { scheme: 'dark', colours: DARK_COLOURS };
export const NIGHT: Theme = { ...DARK, night: true };
