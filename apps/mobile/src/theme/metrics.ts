export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = {
  tag: 7,
  thumbnail: 12,
  field: 14,
  button: 16,
  card: 20,
  composer: 24,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  control: 52,
  touchTarget: 44,
  chip: 36,
  thumbnail: 104,
  smallThumbnail: 64,
  tabBar: 64,
  icon: 20,
  smallIcon: 16,
  iconStroke: 1.8,
  headerGradient: 300,
} as const;

export const durations = { short: 150, medium: 240 } as const;
