import { screen, userEvent } from '@testing-library/react-native';

import { FeesScreen } from '../../../screens/fees/FeesScreen';
import { createStudent } from '../../support/factories';
import { fakeApi } from '../../support/fakeApi';
import { createFeeStatement, createPayment } from '../../support/recordFactories';
import { getLastNavigation, renderWithProviders } from '../../support/renderWithProviders';

const ROUTE = 'GET /students/{studentId}/fees';
const terms = [
  { id: 'summer', name: 'Summer', startMonth: '2026-06', endMonth: '2026-08' },
  { id: 'first', name: 'First term', startMonth: '2026-09', endMonth: '2027-01' },
];

function serveRemainingByTerm(remainingByTerm: Record<string, string>) {
  fakeApi.on(ROUTE, ({ query }) =>
    createFeeStatement({ remaining: remainingByTerm[query.termId ?? ''] ?? '0.00' }),
  );
}

it('shows what remains of the month', async () => {
  fakeApi.on(ROUTE, createFeeStatement({ remaining: '200.00' }));

  await renderWithProviders(<FeesScreen />);

  expect(await screen.findByTestId('fees-balance')).toHaveTextContent(/^Remaining200\.00/);
});

it('shows an overpayment as credit', async () => {
  fakeApi.on(ROUTE, createFeeStatement({ remaining: '0.00', credit: '49.70' }));

  await renderWithProviders(<FeesScreen />);

  expect(await screen.findByTestId('fees-balance')).toHaveTextContent(/^Credit.*49\.70/);
});

it.each([
  ['150.00', 'Owed from earlier months'],
  ['-150.00', 'Credit from earlier months'],
])('describes a previous balance of %s as "%s"', async (previousBalance, expected) => {
  fakeApi.on(ROUTE, createFeeStatement({ previousBalance }));

  await renderWithProviders(<FeesScreen />);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByText('150.00')).toBeOnTheScreen();
});

it('shows an earlier debt in a month without fees', async () => {
  fakeApi.on(ROUTE, createFeeStatement({ charges: [], payments: [], previousBalance: '150.00' }));

  await renderWithProviders(<FeesScreen />);

  expect(await screen.findByText('No fees this month')).toBeOnTheScreen();
  expect(screen.getByText('Previous balance')).toBeOnTheScreen();
});

it('marks a void payment', async () => {
  fakeApi.on(ROUTE, createFeeStatement({ payments: [createPayment({ isVoid: true })] }));

  await renderWithProviders(<FeesScreen />);

  expect(await screen.findByTestId('payment-row')).toHaveTextContent(/Void/);
});

it('switches to the term that contains the month', async () => {
  serveRemainingByTerm({ first: '900.00' });
  await renderWithProviders(<FeesScreen />, { students: [createStudent({ terms })] });

  await userEvent.press(screen.getByRole('tab', { name: 'Term' }));

  expect(await screen.findByLabelText('900.00 EGP')).toBeOnTheScreen();
});

it('steps to the previous term', async () => {
  serveRemainingByTerm({ summer: '75.00' });
  const students = [createStudent({ terms })];
  await renderWithProviders(<FeesScreen />, { students, params: { termId: 'first' } });

  await userEvent.press(screen.getByRole('button', { name: 'Previous term' }));

  expect(await screen.findByLabelText('75.00 EGP')).toBeOnTheScreen();
});

it("replaces another teacher's term with the current one", async () => {
  serveRemainingByTerm({ first: '900.00' });
  const students = [createStudent({ terms })];

  await renderWithProviders(<FeesScreen />, { students, params: { termId: 'unknown' } });

  expect(await screen.findByLabelText('900.00 EGP')).toBeOnTheScreen();
});

it('offers no term when the teacher has none', async () => {
  fakeApi.on(ROUTE, createFeeStatement());

  await renderWithProviders(<FeesScreen />, { students: [createStudent({ terms: [] })] });

  await screen.findByTestId('fees-balance');
  expect(screen.queryByRole('tab', { name: 'Term' })).not.toBeOnTheScreen();
});

it('opens the receipt of a payment', async () => {
  fakeApi.on(ROUTE, createFeeStatement({ payments: [createPayment({ id: 'payment-7' })] }));
  await renderWithProviders(<FeesScreen />);

  await userEvent.press(await screen.findByTestId('payment-row'));

  expect(getLastNavigation()).toEqual({
    name: 'Receipt',
    params: { paymentId: 'payment-7', period: { month: '2027-01' } },
  });
});
