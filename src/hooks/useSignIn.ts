import { getResponseData } from '../api/client';
import { getDeviceId } from '../api/deviceId';
import type { Role } from '../api/types';
import { useServices } from '../context/ServicesContext';
import { useApi, useSessionActions } from '../context/SessionContext';

/** The server's limit on a phone or a code before normalisation. */
export const MAX_CREDENTIAL_LENGTH = 100;

export interface Credentials {
  role: Role;
  phone: string;
  code: string;
}

/** `phone` and `code` are sent as typed, since the server normalises both. */
export function useSignIn(): (credentials: Credentials) => Promise<void> {
  const api = useApi();
  const services = useServices();
  const { signIn } = useSessionActions();

  return async ({ role, phone, code }) => {
    const session = await getResponseData(
      api.POST('/auth/login', {
        body: role === 'parent' ? { role, phone, code } : { role, code },
        headers: { 'X-Device-Id': await getDeviceId(services) },
      }),
    );
    await signIn(session);
  };
}
