export const WHATSAPP_URL = 'whatsapp://send';

export function buildDialerUrl(phone: string): string {
  return `tel:${phone}`;
}

export function buildWhatsAppUrl(phone: string, message?: string): string {
  // WhatsApp takes the number without "+". URLSearchParams would encode a space as a literal "+".
  const url = `${WHATSAPP_URL}?phone=${phone.replace('+', '')}`;
  return message ? `${url}&text=${encodeURIComponent(message)}` : url;
}
