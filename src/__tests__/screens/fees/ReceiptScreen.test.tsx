import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { ReceiptScreen } from '../../../screens/fees/ReceiptScreen';
import { pressButton } from '../../support/appActions';
import { createStudent, createTeacher } from '../../support/factories';
import { fakeApi } from '../../support/fakeApi';
import { createFeeStatement, createPayment } from '../../support/recordFactories';
import { renderWithProviders } from '../../support/renderWithProviders';

const student = createStudent({
  fullName: 'Omar Hassan',
  teacher: createTeacher({ name: 'Ms Mona Adel' }),
});

function renderReceipt({ payment = createPayment(), services = createFakeServices() } = {}) {
  fakeApi.on('GET /students/{studentId}/fees', createFeeStatement({ payments: [payment] }));
  return renderWithProviders(<ReceiptScreen />, {
    services,
    students: [student],
    params: { paymentId: 'payment-1', period: { month: '2027-01' } },
  });
}

it.each([
  '1042',
  'Omar Hassan',
  'Ms Mona Adel',
  '300.00',
  '4 Jan 2027, 6:35 PM',
  'Cash',
  'January 2027',
])('shows the field "%s"', async (expected) => {
  await renderReceipt();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('says that a void payment is void', async () => {
  await renderReceipt({ payment: createPayment({ isVoid: true }) });

  expect(await screen.findByText('Void')).toBeOnTheScreen();
  expect(screen.queryByText('Payment received')).not.toBeOnTheScreen();
});

it('explains a payment that is not in the period', async () => {
  await renderReceipt({ payment: createPayment({ id: 'another-payment' }) });

  expect(await screen.findByText('Receipt not found')).toBeOnTheScreen();
});

it('saves the image to the photo library', async () => {
  const { services } = await renderReceipt();

  await pressButton('Save');

  await waitFor(() => expect(services.photoLibrary.savedUris).toHaveLength(1));
});

it('confirms a save', async () => {
  await renderReceipt();

  await pressButton('Save');

  expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
});

it('asks for photo access when it is denied', async () => {
  const services = createFakeServices({ isPhotoPermissionGranted: false });
  await renderReceipt({ services });

  await pressButton('Save');

  const expected = 'Allow photo access in Settings to save';
  await waitFor(() => expect(services.dialogs.lastConfirmation?.title).toBe(expected));
});

it('opens Settings when the parent agrees to allow photo access', async () => {
  const services = createFakeServices({ isPhotoPermissionGranted: false });
  await renderReceipt({ services });

  await pressButton('Save');

  await waitFor(() => expect(services.links.openedUrls).toEqual(['app-settings:']));
});

it('reports a failed save', async () => {
  const services = createFakeServices();
  jest.spyOn(services.photoLibrary, 'saveImage').mockRejectedValue(new Error('The disk is full.'));
  await renderReceipt({ services });

  await pressButton('Save');

  expect(await screen.findByText("Couldn't save the receipt. Try again.")).toBeOnTheScreen();
});

it('shares a named image without photo access', async () => {
  const services = createFakeServices({ isPhotoPermissionGranted: false });
  await renderReceipt({ services });

  await pressButton('Share');

  const expected = [expect.stringMatching(/Receipt.1042.+Omar.Hassan\.png$/)];
  await waitFor(() => expect(services.shareSheet.sharedUris).toEqual(expected));
});

it('reports a failed capture', async () => {
  const services = createFakeServices();
  jest.spyOn(services.viewCapture, 'captureImage').mockRejectedValue(new Error('Capture failed.'));
  await renderReceipt({ services });

  await pressButton('Share');

  const expected = "Couldn't create the image. Try again.";
  await waitFor(() => expect(services.dialogs.lastAlert?.title).toBe(expected));
});
