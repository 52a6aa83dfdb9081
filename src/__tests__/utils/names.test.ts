import { getFirstName, getInitials } from '../../utils/names';

it.each([
  ['Omar Ali Hassan', 'OH'],
  ['Mr Ahmed Samir', 'AS'],
  ['laila', 'L'],
  ['أ. منى عادل', 'م'],
])('abbreviates %s to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [' Omar  Hassan', 'Omar'],
  ['عبد الرحمن محمد', 'عبد الرحمن'],
])('finds that the first name in "%s" is %s', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});
