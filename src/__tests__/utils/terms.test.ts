import { findNearestTerm } from '../../utils/terms';

const terms = [
  { name: 'First', startMonth: '2026-09', endMonth: '2026-12' },
  { name: 'Second', startMonth: '2027-02', endMonth: '2027-05' },
];

it.each([
  ['2026-08', 'First'],
  ['2027-01', 'First'],
  ['2027-02', 'Second'],
  ['2027-08', 'Second'],
])('finds that the term nearest to %s is %s', (month, expected) => {
  expect(findNearestTerm(terms, month)?.name).toBe(expected);
});
