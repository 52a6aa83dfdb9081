import { test as baseTest } from '@playwright/test';

import { createTeacher, type TestTeacher } from './teacher';

export const test = baseTest.extend<{ teacher: TestTeacher }>({
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  async teacher({ baseURL: _baseUrl }, provide) {
    await provide(await createTeacher());
  },
});

export { expect } from '@playwright/test';
