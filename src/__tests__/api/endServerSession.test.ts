import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { endServerSession } from '../../api/endServerSession';
import { ApiError } from '../../api/errors';
import { flushSubmissions } from '../../api/exams/flushSubmissions';
import { API_URL, fakeApi } from '../support/fakeApi';

jest.mock('../../api/exams/flushSubmissions');

function endStudentSession(submissionError: ApiError) {
  jest.mocked(flushSubmissions).mockRejectedValue(submissionError);
  fakeApi.on('POST /auth/logout');
  const services = createFakeServices();
  return endServerSession({ apiUrl: API_URL, services, token: 'token', studentId: 'student-1' });
}

it('logs out although the server refuses the queued submission', async () => {
  await endStudentSession(new ApiError('unavailable', 'Unavailable', 503));

  expect(fakeApi.getRequests('POST /auth/logout')).toHaveLength(1);
});

it('keeps the token valid while the queued submission has not reached the server', async () => {
  const result = endStudentSession(new ApiError('network', 'Request failed'));

  await expect(result).rejects.toMatchObject({ code: 'network' });
  expect(fakeApi.getRequests('POST /auth/logout')).toEqual([]);
});
