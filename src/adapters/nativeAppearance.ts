import { Appearance } from 'react-native';

export type NativeAppearance = 'system' | 'light' | 'dark';

export function setDeviceAppearance(appearance: NativeAppearance): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
