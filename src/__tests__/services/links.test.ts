import { Linking } from 'react-native';

import { links } from '../../services/links';

const PHONE = '+201225550142';

it('opens the dialer with the full number', async () => {
  await links.openDialer(PHONE);

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+201225550142');
});

it("probes WhatsApp's own scheme", async () => {
  jest.mocked(Linking.canOpenURL).mockImplementation(async (url) => !url.startsWith('whatsapp:'));

  const isInstalled = await links.isWhatsAppInstalled();

  expect(isInstalled).toBe(false);
});

it('opens a WhatsApp chat with the number and no plus sign', async () => {
  await links.openWhatsApp(PHONE);

  expect(Linking.openURL).toHaveBeenLastCalledWith('whatsapp://send?phone=201225550142');
});

it('keeps a WhatsApp message intact when it holds URL syntax', async () => {
  const message = 'عمر & Laila + 100% #1\n?phone=0';

  await links.openWhatsApp(PHONE, message);

  const [url] = jest.mocked(Linking.openURL).mock.lastCall!;
  expect(new URL(url).searchParams.get('text')).toBe(message);
});

it("opens the app's page in Settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
