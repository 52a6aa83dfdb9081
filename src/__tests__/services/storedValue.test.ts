import { createFakeStorage } from '../../../dev/fakes/storage';
import { createStoredValue } from '../../services/storedValue';

const migrations = [(value: unknown) => `${value} to 2`, (value: unknown) => `${value} to 3`];

it('reads the value that was written', async () => {
  const storedValue = createStoredValue(createFakeStorage(), 'key', migrations);

  await storedValue.write({ answers: ['2'] });

  expect(await storedValue.read()).toEqual({ answers: ['2'] });
});

it.each([
  [1, 'stored to 2 to 3'],
  [2, 'stored to 3'],
])('migrates a value of format version %d to the current one', async (formatVersion, expected) => {
  const storage = createFakeStorage();
  storage.items.set('key', JSON.stringify({ formatVersion, value: 'stored' }));

  const value = await createStoredValue(storage, 'key', migrations).read();

  expect(value).toBe(expected);
});

it.each(['read', 'write', 'remove'] as const)(
  'refuses to %s a value of a newer format version',
  async (method) => {
    const storage = createFakeStorage();
    const newerValue = createStoredValue(storage, 'key', migrations);
    await newerValue.write('newer');

    const operation = createStoredValue(storage, 'key')[method]('older');

    await expect(operation).rejects.toThrow('"key" has format version 3; expected at most 1.');
    expect(await newerValue.read()).toBe('newer');
  },
);

it('reads text that is not JSON as absent', async () => {
  const storage = createFakeStorage();
  storage.items.set('key', '{"formatVer');

  const value = await createStoredValue(storage, 'key').read();

  expect(value).toBeNull();
});
