export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = {
  card: 14,
  button: 12,
  input: 8,
  badge: 4,
  pill: 999,
} as const;
export const MIN_TOUCH_SIZE = 44;
export const TITLE_FONT = 'Bitter-Bold';
