import { createContext, use } from 'react';

const LIGHT_COLORS = {
  background: '#F4F5F2',
  surface: '#FFFFFF',
  surfaceMuted: '#E9ECE7',
  border: '#E2E6E0',
  text: '#101815',
  textSecondary: '#57635E',
  primary: '#0B5A48',
  onPrimary: '#FFFFFF',
  primaryMuted: '#DDEFE7',
  brandSurface: '#0A2E27',
  accent: '#C3F27E',
  income: '#0A7A4A',
  incomeFill: '#1BA97A',
  warning: '#8F5200',
  warningMuted: '#FFF2D9',
  warningFill: '#F2A31B',
  danger: '#BF2A2A',
  dangerMuted: '#FDEBEA',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0A0E0D',
  surface: '#151B19',
  surfaceMuted: '#212926',
  border: '#262F2C',
  text: '#F1F5F3',
  textSecondary: '#9BA8A3',
  primary: '#C3F27E',
  onPrimary: '#0A2E27',
  primaryMuted: '#1D2F22',
  brandSurface: '#0F3329',
  accent: '#C3F27E',
  income: '#62DB9F',
  incomeFill: '#1BA97A',
  warning: '#F7C15E',
  warningMuted: '#33280F',
  warningFill: '#F2A31B',
  danger: '#FF8A80',
  dangerMuted: '#381917',
};

const BRAND_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#0A2E27',
  surface: '#153E35',
  surfaceMuted: '#1E4A40',
  border: '#27493F',
  text: '#FFFFFF',
  textSecondary: '#A9C7BD',
  primaryMuted: '#1E4A40',
};

const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS, brand: BRAND_COLORS };

export type PaletteName = keyof typeof PALETTES;

/** The root provides the system's light or dark palette. A subtree can provide another. */
export const PaletteContext = createContext<PaletteName>('light');

export function usePaletteName(): PaletteName {
  return use(PaletteContext);
}

export function useColors(): Colors {
  return PALETTES[usePaletteName()];
}

/** Foreground and background pairs for status: banners, badges and highlighted fields. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
} as const;

export type Tone = keyof typeof TONES;

export const SPACING = { tight: 4, small: 8, gap: 12, margin: 16, section: 24 } as const;
export const RADII = { control: 16, card: 24, pill: 999 } as const;
export const SIZES = { touchTarget: 44, button: 54, fieldRow: 52, listRow: 62, icon: 20 } as const;

/** Adds an alpha channel to a "#RRGGBB" colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
