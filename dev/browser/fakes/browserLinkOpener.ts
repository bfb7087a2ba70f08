import type { LinkOpener } from '@/lib/device/linkOpener';

export const browserLinkOpener: LinkOpener = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSystemSettings() {
    window.alert('A phone opens its settings here. Change permissions in the preview controls.');
  },
  async shareText(text) {
    window.alert(`A phone opens its share sheet with this text:\n\n${text}`);
  },
};
