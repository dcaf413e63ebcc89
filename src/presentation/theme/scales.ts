export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const corner = { input: 12, button: 16, card: 20, sheet: 28, full: 999 } as const;

export const size = { target: 44, button: 50, row: 58, tabBar: 64, column: 600 } as const;

export const MOTION_MS = 200;
