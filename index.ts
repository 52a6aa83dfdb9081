import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { getApiUrl } from './src/config/environment';
import { createDeviceServices } from './src/services/createDeviceServices';

const apiUrl = getApiUrl();
const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { services, apiUrl }));
