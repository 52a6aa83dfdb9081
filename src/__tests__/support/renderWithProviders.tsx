import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import type { LinkedStudent, Role } from '../../api/types';
import { DataProviders } from '../../context/DataProviders';
import { ServicesProvider } from '../../context/ServicesContext';
import { useOptionalSession } from '../../context/SessionContext';
import { createSessionStore } from '../../context/sessionStore';
import { StudentsProvider } from '../../context/StudentsProvider';
import { i18n, type Language } from '../../i18n';
import { NavigationProviders } from '../../navigation/NavigationProviders';
import { navigationRef } from '../../navigation/navigationRef';
import { createSession, createStudent } from './factories';
import { API_URL, fakeApi } from './fakeApi';

export interface RenderOptions {
  role?: Role;
  students?: LinkedStudent[];
  services?: FakeServices;
  language?: Language;
  /** The route params of the rendered screen. */
  params?: object;
}

const DESTINATION_NAMES = [
  'Tabs',
  'Receipt',
  'MonthlyReport',
  'Contact',
  'Notifications',
  'Settings',
  'ExamTaking',
  'ExamResult',
];

const Stack = createNativeStackNavigator();

/** Renders `element` as the only real screen of a signed-in app, and resolves once it mounts. */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { services = createFakeServices(), language = 'en', params } = options;
  await storeSession(services, options);
  await i18n.changeLanguage(language);
  // The first list of students loads even if the test starts offline.
  let queryClient: QueryClient | undefined;
  fakeApi.setReachability(() => queryClient === undefined || services.network.isOnline());
  const handleMount = (client: QueryClient) => (queryClient = client);

  const view = render(
    <ServicesProvider services={services} apiUrl={API_URL}>
      <DataProviders>
        <SignedInScope>
          <NavigationProviders>
            <MountReporter onMount={handleMount} />
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="ScreenUnderTest" initialParams={params}>
                {() => element}
              </Stack.Screen>
              {DESTINATION_NAMES.map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </NavigationProviders>
        </SignedInScope>
      </DataProviders>
    </ServicesProvider>,
  );

  const mountedClient = await waitFor(() => {
    if (!queryClient) throw new Error('The screen has not mounted.');
    return queryClient;
  });
  return { ...view, services, queryClient: mountedClient };
}

/** The innermost screen that the last navigation opened. */
export function getLastNavigation() {
  const route: { name?: string; params?: object } = navigationRef.getCurrentRoute() ?? {};
  if (route.name !== 'Tabs') return { name: route.name, params: route.params };
  // Without a tab navigator, the tab and its params remain in the params of the `Tabs` route.
  const tab: { screen?: string; params?: object } = route.params ?? {};
  return { name: tab.screen, params: tab.params };
}

export async function storeSession(services: FakeServices, options: RenderOptions) {
  const { role = 'parent', students = [createStudent()] } = options;
  const session = createSession({ role, studentIds: students.map(({ id }) => id) });
  await createSessionStore(services).startSession({ ...session, id: services.ids.generateUuid() });
  if (options.students || !fakeApi.hasHandler('GET /students')) {
    fakeApi.on('GET /students', { items: students, inactiveIds: [] });
  }
}

function SignedInScope({ children }: { children: ReactNode }) {
  return useOptionalSession() && <StudentsProvider fallback={null}>{children}</StudentsProvider>;
}

function MountReporter({ onMount }: { onMount: (queryClient: QueryClient) => void }) {
  const queryClient = useQueryClient();
  useEffect(() => void onMount(queryClient), [onMount, queryClient]);
  return null;
}

function EmptyScreen() {
  return null;
}
