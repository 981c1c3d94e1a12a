import type { ReactNode } from 'react';

/** The system's date picker, which is open while the component is mounted. */
export interface DatePickerProps {
  /** Local calendar date, `YYYY-MM-DD`. */
  isoDate: string;
  /** BCP 47 language tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** Wraps an inline calendar in the app's sheet. Unused on Android, which has its own dialog. */
  renderSheet(calendar: ReactNode): ReactNode;
  onChange(isoDate: string): void;
  /** Called when Android's dialog closes, after `onChange` if a date was chosen. */
  onClose(): void;
}
