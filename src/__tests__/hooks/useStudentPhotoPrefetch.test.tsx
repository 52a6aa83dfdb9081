import { act, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { useStudentPhotoPrefetch } from '../../hooks/useStudentPhotoPrefetch';
import { createStudent } from '../support/factories';
import { API_URL } from '../support/fakeApi';
import { renderWithProviders } from '../support/renderWithProviders';

const STUDENT_ID = 'student-1';
const PHOTO_PATH = `/students/${STUDENT_ID}/photo?v=2`;

function PhotoPrefetch() {
  useStudentPhotoPrefetch();
  return null;
}

function renderPrefetch(services: FakeServices, photoUrl: string | null = PHOTO_PATH) {
  const students = [createStudent({ id: STUDENT_ID, photoUrl })];
  return renderWithProviders(<PhotoPrefetch />, { services, students });
}

async function createServicesWithPhoto(path: string) {
  const services = createFakeServices();
  await services.studentPhotos.download({ studentId: STUDENT_ID, url: API_URL + path }, 'token');
  return services;
}

function waitForStoredPhoto(services: FakeServices) {
  return waitFor(() =>
    expect(services.studentPhotos.photos.get(STUDENT_ID)?.url).toBe(API_URL + PHOTO_PATH),
  );
}

it('stores a photo before any screen shows it', async () => {
  const services = createFakeServices();

  await renderPrefetch(services);

  await waitForStoredPhoto(services);
});

it('replaces a photo that the teacher changed', async () => {
  const services = await createServicesWithPhoto(`/students/${STUDENT_ID}/photo?v=1`);

  await renderPrefetch(services);

  await waitForStoredPhoto(services);
});

it('does not download a stored photo again', async () => {
  const services = await createServicesWithPhoto(PHOTO_PATH);
  const download = jest.spyOn(services.studentPhotos, 'download');

  await renderPrefetch(services);

  expect(download).not.toHaveBeenCalled();
});

it('deletes a photo that the teacher removed', async () => {
  const services = await createServicesWithPhoto(PHOTO_PATH);

  await renderPrefetch(services, null);

  expect(services.studentPhotos.photos.size).toBe(0);
});

it('retries a failed download on reconnect', async () => {
  const services = createFakeServices();
  jest.spyOn(services.studentPhotos, 'download').mockRejectedValueOnce(new Error('No response'));
  await renderPrefetch(services);
  await act(async () => services.network.setOnline(false));

  await act(async () => services.network.setOnline(true));

  await waitForStoredPhoto(services);
});
