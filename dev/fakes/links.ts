import { buildDialerUrl, buildWhatsAppUrl } from '../../src/services/linkUrls';
import type { Links } from '../../src/services/types';

export interface FakeLinks extends Links {
  hasWhatsApp: boolean;
  openedUrls: string[];
}

export function createFakeLinks(hasWhatsApp: boolean, log?: (line: string) => void): FakeLinks {
  const links: FakeLinks = {
    hasWhatsApp,
    openedUrls: [],
    openDialer: (phone) => links.openUrl(buildDialerUrl(phone)),
    isWhatsAppInstalled: async () => links.hasWhatsApp,
    openWhatsApp: (phone, message) => links.openUrl(buildWhatsAppUrl(phone, message)),
    openSettings: () => links.openUrl('app-settings:'),
    async openUrl(url) {
      links.openedUrls.push(url);
      log?.(`Link opened: ${url}`);
    },
  };
  return links;
}
