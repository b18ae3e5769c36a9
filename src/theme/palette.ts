import type { MarkingColor } from '../domain/queen';

const LIGHT_PALETTE = {
  background: '#F1F3F6',
  surface: '#FFFFFF',
  surfaceRaised: '#E6E9EE',
  surfaceSelected: '#DDE2E9',
  divider: '#D9DDE4',
  outline: '#767E8A',
  text: '#12151A',
  textMuted: '#3F4651',
  primary: '#12151A',
  onPrimary: '#FFFFFF',
  brand: '#F2AE1C',
  strength: '#08533A',
  strengthAccent: '#11875C',
  strengthContainer: '#D7F3E5',
  honey: '#664100',
  honeyAccent: '#BF7A00',
  honeyContainer: '#FFEBB5',
  brood: '#85193F',
  broodAccent: '#C9466F',
  broodContainer: '#FFE2EA',
  varroa: '#4C3193',
  varroaAccent: '#7A5AD0',
  varroaContainer: '#ECE5FF',
  info: '#0D4680',
  infoAccent: '#2477CC',
  infoContainer: '#DDECFF',
  danger: '#930F0F',
  dangerAccent: '#CF2E2E',
  dangerContainer: '#FFE3E0',
  scrim: 'rgba(15, 17, 22, 0.62)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

/** A topic has a text colour, an `Accent` for lines and fills, and a `Container` background. */
export type Topic = 'strength' | 'honey' | 'brood' | 'varroa' | 'info' | 'danger';

const DARK_PALETTE: Palette = {
  background: '#0F1116',
  surface: '#1B1E24',
  surfaceRaised: '#272B32',
  surfaceSelected: '#31363E',
  divider: '#2C3038',
  outline: '#7D8592',
  text: '#EEF0F4',
  textMuted: '#C2C8D2',
  primary: '#FFFFFF',
  onPrimary: '#0F1116',
  brand: '#F5BE45',
  strength: '#9FE6C2',
  strengthAccent: '#7FDCAE',
  strengthContainer: '#173629',
  honey: '#F8D27A',
  honeyAccent: '#F5BE45',
  honeyContainer: '#40310D',
  brood: '#F8BCCD',
  broodAccent: '#F09CB5',
  broodContainer: '#47222E',
  varroa: '#D5C5FF',
  varroaAccent: '#BFA8FA',
  varroaContainer: '#322852',
  info: '#AFD3FF',
  infoAccent: '#8CBFFA',
  infoContainer: '#18304C',
  danger: '#FFABA3',
  dangerAccent: '#FF7F75',
  dangerContainer: '#481A18',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** Paint colours, so they are the same in both schemes. */
export const MARKING_COLORS: Record<MarkingColor, string> = {
  white: '#FFFFFF',
  yellow: '#FFD60A',
  red: '#E02424',
  green: '#16A34A',
  blue: '#2563EB',
};
