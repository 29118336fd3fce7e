export const LIGHT_COLORS = {
  pageGradient: ['#F3DFC2', '#F4EEE3'],
  heroGradient: ['#F4C78F', '#DDBB8E'],
  surface: '#FFFBF4',
  surfaceVariant: '#F3E7D3',
  border: '#A9BCB0',
  controlBorder: '#7C9084',
  secondaryButton: '#CBDACF',
  text: '#241E19',
  textMuted: '#54483D',
  link: '#9A3E08',
  primaryButton: '#F5904A',
  primaryButtonText: '#24140A',
  switchThumb: '#FFFFFF',
  worth: '#1E5A39',
  possible: '#734D00',
  unlikely: '#5C5044',
  danger: '#961C15',
  sky: '#45479B',
  sea: '#125C69',
  land: '#734B1C',
  life: '#3A5E1E',
  fire: '#A02F17',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = Exclude<keyof Colors, 'pageGradient' | 'heroGradient'>;

export const DARK_COLORS: Colors = {
  pageGradient: ['#30271F', '#1A1715'],
  heroGradient: ['#553C22', '#3B2E22'],
  surface: '#2C2621',
  surfaceVariant: '#3A322B',
  border: '#4C5E55',
  controlBorder: '#687E73',
  secondaryButton: '#35463E',
  text: '#F2EADD',
  textMuted: '#C4B7A5',
  link: '#FF9A56',
  primaryButton: '#F5904A',
  primaryButtonText: '#24140A',
  switchThumb: '#FFFFFF',
  worth: '#8FD3A8',
  possible: '#EFC368',
  unlikely: '#C4B7A5',
  danger: '#FF9185',
  sky: '#B3B5F7',
  sea: '#7CCFDB',
  land: '#DDB57F',
  life: '#AED186',
  fire: '#FF9B80',
};

const BRIGHT_RED = '#FF4A3D';
const MUTED_RED = '#EE2E24';

export const RED_LIGHT_COLORS: Colors = {
  pageGradient: ['#000000', '#000000'],
  heroGradient: ['#240302', '#120000'],
  surface: '#120000',
  surfaceVariant: '#240302',
  border: '#4D0A0A',
  controlBorder: '#B51F18',
  secondaryButton: '#2A0303',
  text: BRIGHT_RED,
  textMuted: MUTED_RED,
  link: BRIGHT_RED,
  primaryButton: MUTED_RED,
  primaryButtonText: '#000000',
  switchThumb: '#7A0F0A',
  worth: BRIGHT_RED,
  possible: MUTED_RED,
  unlikely: MUTED_RED,
  danger: BRIGHT_RED,
  sky: BRIGHT_RED,
  sea: BRIGHT_RED,
  land: BRIGHT_RED,
  life: BRIGHT_RED,
  fire: BRIGHT_RED,
};

/** Keeps a daylight scene dimmer than the text. */
const RED_LIGHT_BRIGHTNESS = 0.7;

/** Maps a `#RRGGBB` color to a pure red in proportion to its luminance. */
export function toRedLight(color: string): string {
  const [red, green, blue] = [1, 3, 5].map((offset) =>
    parseInt(color.slice(offset, offset + 2), 16),
  );
  const luminance = 0.3 * red + 0.59 * green + 0.11 * blue;
  const level = Math.round(RED_LIGHT_BRIGHTNESS * luminance);
  return `#${level.toString(16).padStart(2, '0')}0000`;
}
