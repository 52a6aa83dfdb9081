import { act, screen, userEvent } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import type { FakeStorage } from '../../../dev/fakes/storage';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function submitParentLogin(phone = '01112345678', code = 'XY34KM') {
  await userEvent.paste(await screen.findByLabelText('Phone number'), phone);
  await userEvent.paste(screen.getByLabelText('Student code'), code);
  await pressButton('Sign in');
}

export async function signOutFromHome() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

export async function returnToForeground({ appLifecycle }: FakeServices) {
  await act(async () => appLifecycle.setForeground(false));
  await act(async () => appLifecycle.setForeground(true));
}

export async function setOnline({ network }: FakeServices, isOnline: boolean) {
  await act(async () => network.setOnline(isOnline));
}

export function getStoredText(storage: FakeStorage): string {
  return [...storage.items.values()].join('\n');
}
