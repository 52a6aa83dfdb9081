import { reactNativeModules } from '../support/nativeModules';

import { DeviceEventEmitter } from 'react-native';

import { createFakeAppLifecycle } from '../../../dev/fakes/system';
import { createNetworkStatus } from '../../services/network';

const API_URL = 'https://api.test';
const RETRY_INTERVAL_MS = 5_000;
const fetchMock = jest.fn();

async function startNetworkStatus(appLifecycle = createFakeAppLifecycle()) {
  reactNativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
  const network = createNetworkStatus(API_URL, appLifecycle);
  await jest.advanceTimersByTimeAsync(0);
  return network;
}

async function emitConnectionChange(isConnected: boolean) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockResolvedValue({ ok: true });
});

afterEach(() => jest.clearAllTimers());

it("probes only the API's liveness route", async () => {
  await startNetworkStatus();

  const probedUrls = new Set(fetchMock.mock.calls.map(([url]) => url));

  expect(probedUrls).toEqual(new Set([`${API_URL}/health/live`]));
});

it('is online while the first probe is unanswered', async () => {
  fetchMock.mockReturnValue(new Promise(() => {}));

  const network = await startNetworkStatus();

  expect(network.isOnline()).toBe(true);
});

it('is offline when the device is connected but the probe fails', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  const network = await startNetworkStatus();

  expect(network.isOnline()).toBe(false);
});

it('is online again when a later probe succeeds', async () => {
  fetchMock.mockResolvedValue({ ok: false });
  const network = await startNetworkStatus();
  fetchMock.mockResolvedValue({ ok: true });

  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(network.isOnline()).toBe(true);
});

it('reports each change of connection once', async () => {
  const network = await startNetworkStatus();
  const listener = jest.fn();
  network.subscribe(listener);

  await emitConnectionChange(false);
  await emitConnectionChange(true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('is online in the foreground after the connection returned while the app was suspended', async () => {
  const appLifecycle = createFakeAppLifecycle();
  const network = await startNetworkStatus(appLifecycle);
  await emitConnectionChange(false);
  appLifecycle.setForeground(false);

  appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(network.isOnline()).toBe(true);
});
