import { render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { App } from '../../App';
import { API_URL, fakeApi } from './fakeApi';
import { type RenderOptions, storeSession } from './renderWithProviders';

/** Renders the whole app. With `isSignedIn` false, it starts from what `services` has stored. */
export async function renderApp(options: RenderOptions & { isSignedIn?: boolean } = {}) {
  const { language: deviceLanguage, isSignedIn = true } = options;
  const { services = createFakeServices({ deviceLanguage }) } = options;
  if (isSignedIn) await storeSession(services, options);
  fakeApi.setReachability(() => services.network.isOnline());

  const view = render(<App services={services} apiUrl={API_URL} />);
  await screen.findAllByRole('button');
  return { ...view, services };
}
