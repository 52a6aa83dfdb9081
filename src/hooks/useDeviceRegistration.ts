import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Schemas } from '../api/types';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { useLocale } from './useLocale';
import { usePeriodicSync } from './usePeriodicSync';
import { usePushPermission } from './usePushPermission';
import { usePushPreferences } from './usePushPreferences';

const MUTATION_KEY = ['deviceRegistration'];

type DeviceSettings = Pick<Schemas['DeviceRequest'], 'language' | 'enabledTypes'>;

/** Sends the push token, the language and the enabled types at launch and after each change. */
export function useDeviceRegistration(): void {
  const api = useApi();
  const { push } = useServices();
  const { language } = useLocale();
  const isPermitted = usePushPermission().status === 'granted';
  const enabledTypes = usePushPreferences().preferences?.enabledTypes;

  // A token belongs to the session that registered it last, so a registration that is still
  // waiting at sign-out would take the pushes from the next session.
  const isSignedIn = useRef(true);
  useEffect(() => {
    isSignedIn.current = true;
    return () => {
      isSignedIn.current = false;
    };
  }, []);

  const { mutate, isError, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations of one scope run in order, so the server ends with the latest settings.
    scope: { id: 'deviceRegistration' },
    async mutationFn(settings: DeviceSettings) {
      const token = isSignedIn.current ? await push.register() : null;
      if (token === null || !isSignedIn.current) return;
      await api.PUT('/devices', { body: { token, platform: 'ios', ...settings } });
    },
  });

  useEffect(() => {
    if (isPermitted && enabledTypes) mutate({ language, enabledTypes });
  }, [mutate, isPermitted, language, enabledTypes]);

  usePeriodicSync(() => {
    if (isError) mutate(variables);
  });
}

export function useHasRegistrationFailed(): boolean {
  const states = useMutationState({ filters: { mutationKey: MUTATION_KEY } });
  return states.at(-1)?.status === 'error';
}
