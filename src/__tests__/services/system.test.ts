import { expoModules } from '../support/nativeModules';

import { AppState, type AppStateStatus, I18nManager } from 'react-native';

import { createAppLifecycle } from '../../services/appLifecycle';
import { haptics } from '../../services/haptics';
import { keepAwake } from '../../services/keepAwake';
import { locale } from '../../services/locale';
import { secureStorage } from '../../services/secureStorage';

describe('appLifecycle', () => {
  function emitAppStates(...states: AppStateStatus[]) {
    const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    states.forEach((state) => listener(state));
  }

  it('reports leaving the app and returning to it once each', () => {
    AppState.currentState = 'active';
    const listener = jest.fn();
    createAppLifecycle().subscribe(listener);

    emitAppStates('inactive', 'background', 'active');

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('locale', () => {
  it("reads the language code of the device's first locale", () => {
    expect(locale.getDeviceLanguage()).toBe('en');
  });

  it.each([
    ['rtl', true],
    ['ltr', false],
  ] as const)("stores the direction %s whatever the device's language", (direction, expected) => {
    const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

    locale.setLayoutDirection(direction);

    expect(allowRtl).toHaveBeenCalledWith(expected);
    expect(forceRtl).toHaveBeenCalledWith(expected);
  });
});

describe('secureStorage', () => {
  const keychain = expoModules.ExpoSecureStore;
  const options = { keychainAccessible: keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  it('writes a value that stays on this device', async () => {
    await secureStorage.setItem('hessa.session', 'token');

    expect(keychain.setValueWithKeyAsync).toHaveBeenCalledWith('token', 'hessa.session', options);
  });

  it('rejects on a keychain error instead of reporting a missing value', async () => {
    keychain.getValueWithKeyAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(secureStorage.getItem('hessa.session')).rejects.toThrow('not allowed');
  });

  it('removes a value', async () => {
    await secureStorage.removeItem('hessa.session');

    expect(keychain.deleteValueWithKeyAsync).toHaveBeenCalledWith('hessa.session', options);
  });
});

describe('keepAwake', () => {
  it('releases the tag that it activated', async () => {
    await keepAwake.activate();

    await keepAwake.deactivate();

    const [activatedTag] = expoModules.ExpoKeepAwake.activate.mock.lastCall;
    expect(expoModules.ExpoKeepAwake.deactivate).toHaveBeenCalledWith(activatedTag);
  });
});

describe('haptics', () => {
  it.each([
    ['playSuccess', 'success'],
    ['playWarning', 'warning'],
    ['playError', 'error'],
  ] as const)('%s plays the %s pattern', (method, pattern) => {
    haptics[method]();

    expect(expoModules.ExpoHaptics.notificationAsync).toHaveBeenCalledWith(pattern);
  });

  it('plays the selection pattern', () => {
    haptics.playSelection();

    expect(expoModules.ExpoHaptics.selectionAsync).toHaveBeenCalled();
  });
});
