import { canOpenURL, openSettings, openURL } from 'expo-linking';

import { buildDialerUrl, buildWhatsAppUrl, WHATSAPP_URL } from './linkUrls';
import type { Links } from './types';

async function openUrl(url: string): Promise<void> {
  await openURL(url);
}

export const links: Links = {
  openDialer: (phone) => openUrl(buildDialerUrl(phone)),
  // The probe needs "whatsapp" in LSApplicationQueriesSchemes. A wa.me link would always pass it.
  isWhatsAppInstalled: () => canOpenURL(WHATSAPP_URL),
  openWhatsApp: (phone, message) => openUrl(buildWhatsAppUrl(phone, message)),
  openUrl,
  openSettings,
};
