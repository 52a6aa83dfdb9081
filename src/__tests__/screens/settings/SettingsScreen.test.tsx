import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { SettingsScreen } from '../../../screens/settings/SettingsScreen';
import { pressButton } from '../../support/appActions';
import { renderWithProviders } from '../../support/renderWithProviders';

it("shows a parent's phone number", async () => {
  await renderWithProviders(<SettingsScreen />);

  expect(screen.getByText(/\+20\s111\s234\s5678/)).toBeOnTheScreen();
});

it("shows a student's name", async () => {
  await renderWithProviders(<SettingsScreen />, { role: 'student' });

  expect(screen.getByText('Omar Hassan')).toBeOnTheScreen();
});

it('changes the language with one reload', async () => {
  const { services } = await renderWithProviders(<SettingsScreen />);

  await userEvent.press(screen.getByRole('tab', { name: 'العربية' }));

  expect(await screen.findByText('الإعدادات')).toBeOnTheScreen();
  await waitFor(() => expect(services.locale.reloadCount).toBe(1));
});

it('stays signed in when the sign-out is declined', async () => {
  const services = createFakeServices({ confirmsDialogs: false });
  await renderWithProviders(<SettingsScreen />, { services });

  await pressButton('Sign out');

  expect(services.dialogs.lastConfirmation?.title).toBe('Sign out?');
  expect(screen.getByText('Settings')).toBeOnTheScreen();
});
