export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  thumbnail: 8,
  field: 10,
  button: 12,
  card: 16,
  sheet: 24,
  full: 999,
} as const;

export const MIN_TOUCH_TARGET = 44;
/** Keeps lines readable on tablets and unfolded phones. */
export const MAX_CONTENT_WIDTH = 640;
