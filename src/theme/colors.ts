export const lightColors = {
  background: '#f8f8fd',
  surface: '#ffffff',
  surfaceVariant: '#f0f0f8',
  outline: '#8e93a3',
  outlineVariant: '#e5e7eb',
  onSurface: '#1a1b2e',
  onSurfaceVariant: '#4b5563',
  hint: '#646b78',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  primaryMuted: '#c7c8fa',
  primaryContainer: '#e9e9fd',
  onPrimaryContainer: '#4f46e5',
  success: '#047857',
  successContainer: '#dcf5ea',
  warning: '#92400e',
  warningContainer: '#fdf0d5',
  error: '#b91c1c',
  errorContainer: '#fde8e8',
  backdrop: 'rgba(10, 11, 20, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0a0b14',
  surface: '#111320',
  surfaceVariant: '#1a1d2e',
  outline: '#5f6590',
  outlineVariant: '#22253f',
  onSurface: '#e2e8f0',
  onSurfaceVariant: '#a8b4c6',
  hint: '#8b97ab',
  primary: '#5b5bec',
  onPrimary: '#ffffff',
  primaryMuted: '#34377a',
  primaryContainer: '#1f2148',
  onPrimaryContainer: '#a5b4fc',
  success: '#34d399',
  successContainer: '#0e2c27',
  warning: '#fbbf24',
  warningContainer: '#30260f',
  error: '#f87171',
  errorContainer: '#34161b',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

/** Colors that are the same in both themes: documents, signatures, photos and the camera. */
export const fixedColors = {
  paper: '#ffffff',
  paperRule: '#c5c8d3',
  paperHint: '#646b78',
  ink: '#14183a',
  mediaBackground: '#05060b',
  mediaScrim: 'rgba(5, 6, 11, 0.6)',
  onMedia: '#ffffff',
} as const;
