import { Alert } from 'react-native';

import { dialogs } from '../../services/dialogs';

const confirmation = { title: 'Sign out?', confirmLabel: 'Sign out', cancelLabel: 'Cancel' };
const showAlert = jest.spyOn(Alert, 'alert');

function getButton(label: string) {
  return showAlert.mock.lastCall?.[2]?.find((button) => button.text === label);
}

it.each([
  ['Sign out', true],
  ['Cancel', false],
])('resolves a confirmation answered with "%s" to %s', async (label, expected) => {
  const result = dialogs.confirm(confirmation);

  getButton(label)?.onPress?.();

  await expect(result).resolves.toBe(expected);
});

it('styles a destructive confirmation', () => {
  void dialogs.confirm({ ...confirmation, isDestructive: true });

  expect(getButton('Sign out')?.style).toBe('destructive');
});

it('resolves an alert when it is dismissed', async () => {
  const result = dialogs.alert({ title: 'This code is no longer active', dismissLabel: 'OK' });

  getButton('OK')?.onPress?.();

  await expect(result).resolves.toBeUndefined();
});
