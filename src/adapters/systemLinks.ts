import { openSettings, openURL } from 'expo-linking';

export interface SystemLinks {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export const deviceSystemLinks: SystemLinks = {
  openAppSettings: openSettings,
  async openUrl(url) {
    await openURL(url);
  },
};
