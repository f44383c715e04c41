/** Each key is also a Tailwind colour: `bg-card`, `text-muted`. */
export const colors = {
  background: '#080c2a',
  backgroundEnd: '#0e1433',
  card: 'rgba(255, 255, 255, 0.05)',
  control: 'rgba(255, 255, 255, 0.09)',
  pressed: 'rgba(255, 255, 255, 0.14)',
  raised: '#1b2146',
  outgoing: '#2f4aa0',
  /** Behind controls that lie on a photo. */
  scrim: 'rgba(8, 12, 42, 0.62)',
  backdrop: 'rgba(2, 4, 20, 0.72)',
  white: '#ffffff',
  text: '#e8eaff',
  muted: '#a6add0',
  primary: '#b4c8ff',
  primarySurface: 'rgba(180, 200, 255, 0.14)',
  onPrimary: '#06184a',
  accent: '#ffc68c',
  accentSurface: 'rgba(255, 198, 140, 0.16)',
  live: '#3ee89a',
  danger: '#ffb4ab',
  dangerSurface: 'rgba(255, 180, 171, 0.14)',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  background: [colors.background, colors.backgroundEnd],
  secondaryPane: ['#101638', '#121940'],
  primary: [colors.primary, '#6b98ff'],
  accent: ['#ffc46b', '#f0567a'],
  amber: ['#f7b955', '#d9622b'],
  green: ['#7fcf5a', '#1f8f6b'],
  teal: ['#35cfa5', '#1f7fb8'],
  blue: ['#4fb8f5', '#3358d4'],
  indigo: ['#6b98ff', '#6a4fe0'],
  violet: ['#dd6fcf', '#6a4fe0'],
  rose: ['#ff8fa3', '#b8358c'],
} as const;

export const avatarColors = [
  '#ffc68c',
  '#8fe3c4',
  '#d9b3ff',
  '#9fd4ff',
  '#ffb3c7',
  '#e6e08a',
] as const;

/** PostScript names, which are also the names of the files in `assets/fonts`. */
export const fonts = {
  display: 'Manrope-ExtraBold',
  heading: 'Manrope-Bold',
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
} as const;

export const typeScale = {
  title: { fontSize: 30, lineHeight: 36 },
  headline: { fontSize: 24, lineHeight: 30 },
  section: { fontSize: 19, lineHeight: 24 },
  row: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  meta: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, lineHeight: 15 },
} as const;

export const radii = { card: 20, cover: 16, sheet: 28 } as const;

export const SCREEN_MARGIN = 20;
export const NARROW_SCREEN_WIDTH = 375;
