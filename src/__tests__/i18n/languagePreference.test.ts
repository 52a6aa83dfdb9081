import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { i18n } from '../../i18n';
import { changeLanguage, restoreLanguage } from '../../i18n/languagePreference';

it.each([
  ['ar', 'ar'],
  ['en', 'en'],
  ['fr', 'en'],
])('starts a phone in language %s in %s', async (deviceLanguage, expectedLanguage) => {
  const services = createFakeServices({ deviceLanguage });

  await restoreLanguage(services);

  expect(i18n.language).toBe(expectedLanguage);
});

it("prefers the stored language to the phone's", async () => {
  const earlierServices = createFakeServices();
  await changeLanguage(earlierServices, 'en');

  await restoreLanguage(
    createFakeServices({ deviceLanguage: 'ar', storage: earlierServices.storage }),
  );

  expect(i18n.language).toBe('en');
});

it('does not reload when the layout direction already fits', async () => {
  const services = createFakeServices({ deviceLanguage: 'ar', layoutDirection: 'rtl' });

  await restoreLanguage(services);

  expect(services.locale.reloadCount).toBe(0);
});

it('does not reload again when the layout direction failed to apply', async () => {
  const earlierServices = createFakeServices();
  await changeLanguage(earlierServices, 'ar');
  const services = createFakeServices({ layoutDirection: 'ltr', storage: earlierServices.storage });

  await restoreLanguage(services);

  expect(services.locale.reloadCount).toBe(0);
});

it('follows the layout direction when the stored language is unreadable', async () => {
  const services = createFakeServices({ layoutDirection: 'rtl' });
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('The device is locked.'));

  await restoreLanguage(services);

  expect(i18n.language).toBe('ar');
});
