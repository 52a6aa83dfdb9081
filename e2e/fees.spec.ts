import { PNG } from 'pngjs';

import type { CapturedImage } from '../dev/browser/images';
import { getDeviceState, setDeviceConditions } from './support/device';
import { expect, test } from './support/fixtures';
import { openTab, signInAsParent } from './support/signIn';
import { addPartlyPaidFees, createRecordWriter } from './support/studentRecords';

function decodeImage(image?: CapturedImage) {
  return PNG.sync.read(Buffer.from(image?.uri.split(',')[1] ?? '', 'base64'));
}

test.beforeEach(async ({ page, teacher }) => {
  const student = await teacher.createStudent({ fullName: 'Omar Hassan' });
  await addPartlyPaidFees(createRecordWriter(teacher, student.id));
  await signInAsParent(page, student);
  await openTab(page, 'Fees');
});

test(
  'check 5: Fees shows 200.00 remaining, and the payment shares its receipt image',
  { tag: '@acceptance' },
  async ({ page }) => {
    await expect(page.getByTestId('fees-balance')).toHaveText(/Remaining\s*200\.00/);

    await page.getByTestId('payment-row').click();
    await page.getByRole('button', { name: 'Share', exact: true }).click();

    await expect
      .poll(async () => (await getDeviceState(page)).sharedImages.map((image) => image.fileName))
      .toEqual([expect.stringMatching(/^Receipt.1042.+Omar.Hassan\.png$/)]);
    const [image] = (await getDeviceState(page)).sharedImages;
    expect(new Set(decodeImage(image).data).size, 'The image is not blank.').toBeGreaterThan(100);
  },
);

test(
  'check 6: saving without photo access prompts for Settings',
  { tag: '@acceptance' },
  async ({ page }) => {
    await setDeviceConditions(page, { isPhotoPermissionGranted: false });
    await page.getByTestId('payment-row').click();

    await page.getByRole('button', { name: 'Save' }).click();

    const prompt = page.getByRole('alertdialog');
    await expect(prompt).toContainText('Allow photo access in Settings to save');
    await prompt.getByRole('button', { name: 'Cancel' }).click();
    await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
    expect((await getDeviceState(page)).savedImages).toEqual([]);
    expect(await page.pageErrors()).toEqual([]);
  },
);

test('a receipt saved in dark mode has a white background', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByTestId('payment-row').click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Saved to Photos')).toBeVisible();
  const [image] = (await getDeviceState(page)).savedImages;
  expect([...decodeImage(image).data.subarray(0, 4)]).toEqual([255, 255, 255, 255]);
});
