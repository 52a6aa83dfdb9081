import Constants from 'expo-constants';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { getDevApiUrl } from './apiUrl';
import { createFakePush } from './fakes/push';

const apiUrl = getDevApiUrl(Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost');
const services = { ...createDeviceServices(apiUrl), push: createFakePush({ log: console.log }) };

export function PhoneApp() {
  return <App services={services} apiUrl={apiUrl} />;
}
