import { expoModules } from '../support/nativeModules';

import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createPushService } from '../../services/push';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const message = { title: 'Omar is in class', body: 'Maths', data: { type: 'attendance' } };
const notification = { request: { identifier: 'push-1', content: message } };
const permissions = expoModules.ExpoNotificationPermissionsModule;
const emitter = expoModules.ExpoNotificationsEmitter;
const push = createPushService();

function setLaunchResponse(response: object | null) {
  emitter.getLastNotificationResponse.mockReturnValue(response);
}

beforeEach(() => {
  setLaunchResponse(null);
  emitter.clearLastNotificationResponse.mockImplementation(() => setLaunchResponse(null));
});

it('returns the APNs token when permission is granted', async () => {
  permissions.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expoModules.ExpoPushTokenManager.getDevicePushTokenAsync.mockResolvedValue('apns-token');

  const token = await push.register();

  expect(token).toBe('apns-token');
});

it('returns null when permission is denied', async () => {
  permissions.requestPermissionsAsync.mockResolvedValue({ granted: false });

  const token = await push.register();

  expect(token).toBeNull();
});

it('reads the permission status without prompting', async () => {
  permissions.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  const status = await push.getPermissionStatus();

  expect(status).toBe('undetermined');
  expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('unregisters from APNs', async () => {
  await push.unregister();

  expect(expoModules.ExpoPushTokenManager.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it('leaves no delivered push or badge after unregistering', async () => {
  await push.setBadgeCount(3);

  await push.unregister();

  expect(expoModules.ExpoNotificationPresenter.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(expoModules.ExpoBadgeModule.setBadgeCountAsync).toHaveBeenLastCalledWith(0);
});

it('shows a banner for a push that arrives in the foreground', async () => {
  DeviceEventEmitter.emit('onHandleNotification', { id: 'push-1', notification });

  await waitFor(() =>
    expect(expoModules.ExpoNotificationsHandlerModule.handleNotificationAsync).toHaveBeenCalledWith(
      'push-1',
      expect.objectContaining({ shouldShowBanner: true }),
    ),
  );
});

it('reports a received push', () => {
  const listener = jest.fn();
  push.onReceive(listener);

  DeviceEventEmitter.emit('onDidReceiveNotification', notification);

  expect(listener).toHaveBeenCalledWith(message);
});

it('reports no push after the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = push.onReceive(listener);
  unsubscribe();

  DeviceEventEmitter.emit('onDidReceiveNotification', notification);

  expect(listener).not.toHaveBeenCalled();
});

it('reports a tap', () => {
  const listener = jest.fn();
  push.onTap(listener);

  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', { notification });

  expect(listener).toHaveBeenCalledWith(message);
});

it('reports the tap that launched the app only once', () => {
  setLaunchResponse({ notification });
  const listener = jest.fn();

  push.onTap(listener);
  push.onTap(listener);

  expect(listener.mock.calls).toEqual([[message]]);
});
