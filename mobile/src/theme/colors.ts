const lightColors = {
  background: '#FAF7F3',
  surface: '#FFFFFF',
  border: '#EDE0E8',
  inputBorder: '#8F8798',
  text: '#2B2530',
  textSecondary: '#625C68',
  primary: '#5F5C92',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EEEDF8',
  accent: '#984D7A',
  accentContainer: '#F8EAF2',
  success: '#4C6544',
  successContainer: '#E7EEE3',
  warning: '#855510',
  warningContainer: '#FBF0DC',
  danger: '#AD3239',
  dangerContainer: '#FBE9E8',
  neutralContainer: '#F1EEEA',
  extrasBackground: '#F0F4EA',
  track: '#EEEDF8',
  scrim: 'rgba(27, 22, 33, 0.5)',
  mediaBackground: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#1B1621',
  surface: '#282130',
  border: '#3F3548',
  inputBorder: '#857C91',
  text: '#F5F1F6',
  textSecondary: '#B5ADBC',
  primary: '#B7B4E6',
  onPrimary: '#1F1B38',
  primaryContainer: '#322F4D',
  accent: '#E2A5C8',
  accentContainer: '#43293A',
  success: '#ACC79F',
  successContainer: '#2B3827',
  warning: '#E9C07D',
  warningContainer: '#40321A',
  danger: '#F4A3A3',
  dangerContainer: '#482428',
  neutralContainer: '#342D3C',
  extrasBackground: '#171E18',
  track: '#322F4D',
  scrim: 'rgba(0, 0, 0, 0.65)',
  mediaBackground: '#000000',
};

/** Extras replaces lavender and rose with sage, so that it never looks like the care environment. */
function createExtrasColors(colors: Colors, overrides: Partial<Colors>): Colors {
  return {
    ...colors,
    background: colors.extrasBackground,
    primary: colors.success,
    primaryContainer: colors.successContainer,
    accent: colors.success,
    accentContainer: colors.successContainer,
    ...overrides,
  };
}

const viewerColors: Colors = { ...darkColors, background: darkColors.mediaBackground };

export const PALETTES = {
  care: { light: lightColors, dark: darkColors },
  extras: {
    light: createExtrasColors(lightColors, { border: '#DFE7D8', track: '#DFE7D8' }),
    dark: createExtrasColors(darkColors, {
      surface: '#222B22',
      border: '#364434',
      track: '#2B3827',
      onPrimary: '#171E18',
    }),
  },
  viewer: { light: viewerColors, dark: viewerColors },
};

/** Foreground and container pairs for badges, banners and icon squares. */
export const TONES = {
  primary: { foreground: 'primary', container: 'primaryContainer' },
  accent: { foreground: 'accent', container: 'accentContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  danger: { foreground: 'danger', container: 'dangerContainer' },
  neutral: { foreground: 'textSecondary', container: 'neutralContainer' },
} satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;
