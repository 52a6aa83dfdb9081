import { File } from 'expo-file-system';

import { createStudentPhotoStore } from '../../services/studentPhotos';

const TOKEN = 'session-token';
const photo = { studentId: 'omar', url: 'https://api.test/students/omar/photo?v=1' };
const siblingPhoto = { studentId: 'laila', url: 'https://api.test/students/laila/photo?v=1' };
const store = createStudentPhotoStore();
const downloadFile = jest.spyOn(File, 'downloadFileAsync');

beforeEach(async () => {
  downloadFile.mockClear();
  await store.clear();
});

it('downloads with the bearer token', async () => {
  await store.download(photo, TOKEN);

  expect(downloadFile.mock.lastCall?.[2]?.headers).toEqual({ Authorization: `Bearer ${TOKEN}` });
});

it('finds a downloaded photo after a relaunch', async () => {
  const uri = await store.download(photo, TOKEN);

  const relaunchedStore = createStudentPhotoStore();

  expect(relaunchedStore.getUri(photo)).toBe(uri);
});

it('does not return a stored photo for a newer URL', async () => {
  await store.download(photo, TOKEN);

  const uri = store.getUri({ ...photo, url: `${photo.url}2` });

  expect(uri).toBeNull();
});

it('deletes the earlier version of a photo', async () => {
  await store.download(photo, TOKEN);

  await store.download({ ...photo, url: `${photo.url}2` }, TOKEN);

  expect(store.getUri(photo)).toBeNull();
});

it("removes only the named student's photo", async () => {
  await store.download(photo, TOKEN);
  const siblingUri = await store.download(siblingPhoto, TOKEN);

  await store.remove(photo.studentId);

  expect([store.getUri(photo), store.getUri(siblingPhoto)]).toEqual([null, siblingUri]);
});

it('clears every photo', async () => {
  await store.download(photo, TOKEN);
  await store.download(siblingPhoto, TOKEN);

  await store.clear();

  expect([store.getUri(photo), store.getUri(siblingPhoto)]).toEqual([null, null]);
});

it('aborts a download in progress when it is cleared', async () => {
  downloadFile.mockReturnValueOnce(new Promise(() => {}));
  void store.download(photo, TOKEN);

  await store.clear();

  expect(downloadFile.mock.lastCall?.[2]?.signal?.aborted).toBe(true);
});
