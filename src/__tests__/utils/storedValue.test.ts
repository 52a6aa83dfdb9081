import { createFakeStorage } from '../../../dev/fakes/storage';
import { createStoredValue } from '../../utils/storedValue';

it('reads the value that was written', async () => {
  const storedValue = createStoredValue(createFakeStorage(), 'key', 1);

  await storedValue.write({ answers: ['2'] });

  expect(await storedValue.read()).toEqual({ answers: ['2'] });
});

it('reads a value of another format version as absent', async () => {
  const storage = createFakeStorage();

  await createStoredValue(storage, 'key', 1).write('old format');

  expect(await createStoredValue(storage, 'key', 2).read()).toBeNull();
});
