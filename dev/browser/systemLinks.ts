import type { SystemLinks } from '../../src/adapters/systemLinks';

export const browserSystemLinks: SystemLinks = {
  async openAppSettings() {
    window.alert("On a phone, this opens Signover's page in the system settings.");
  },

  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
