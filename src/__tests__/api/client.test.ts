import { createApiClient, getResponseData } from '../../api/client';
import { i18n } from '../../i18n';
import { API_URL, createErrorResponse, fakeApi } from '../support/fakeApi';

const api = createApiClient({ apiUrl: API_URL, token: 'session-token' });

afterEach(() => jest.useRealTimers());

it('resolves to the body of a successful response', async () => {
  fakeApi.on('GET /students', { items: [], inactiveIds: ['student-9'] });

  const body = await getResponseData(api.GET('/students'));

  expect(body).toEqual({ items: [], inactiveIds: ['student-9'] });
});

it('sends the token as a bearer token', async () => {
  fakeApi.on('POST /auth/logout');

  await api.POST('/auth/logout');

  const [request] = fakeApi.getRequests('POST /auth/logout');
  expect(request?.headers.get('Authorization')).toBe('Bearer session-token');
});

it('sends the language that is current at the time of the request', async () => {
  fakeApi.on('POST /auth/logout');
  await i18n.changeLanguage('ar');

  await api.POST('/auth/logout');

  const [request] = fakeApi.getRequests('POST /auth/logout');
  expect(request?.headers.get('Accept-Language')).toBe('ar');
});

it("rejects with the server's code, status and details", async () => {
  fakeApi.on('GET /students', createErrorResponse(403, 'inactive', { studentId: 'student-1' }));

  const request = api.GET('/students');

  await expect(request).rejects.toMatchObject({
    code: 'inactive',
    status: 403,
    details: { studentId: 'student-1' },
  });
});

it("rejects with code unknown for a proxy's error page", async () => {
  fakeApi.on('GET /students', new Response('<h1>Unauthorized</h1>', { status: 401 }));

  const request = api.GET('/students');

  await expect(request).rejects.toMatchObject({ code: 'unknown', status: 401 });
});

it('rejects with code network when the server is unreachable', async () => {
  fakeApi.setReachability(() => false);

  const request = api.GET('/students');

  await expect(request).rejects.toMatchObject({ code: 'network', status: null });
});

it('rejects with code timeout after 15 seconds without a response', async () => {
  jest.useFakeTimers();
  fakeApi.on('GET /students', () => new Promise(() => undefined));
  const handleError = jest.fn();
  api.GET('/students').catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
