import { getProgressPercent, parseMillilitres } from './water';

test.each([
  ['250', 250],
  [' 330 ml ', 330],
  ['1.500', 1500],
  ['1,500', 1500],
  ['1 500ML', 1500],
  ['', null],
  ['0,5', null],
  ['0.500', null],
  ['1.5', null],
  ['-200', null],
  ['2e3', null],
])('parseMillilitres(%j) is %j', (text, expected) => {
  expect(parseMillilitres(text)).toBe(expected);
});

test.each([
  [1400, 70],
  [1999, 99],
  [2000, 100],
  [2700, 100],
])('%i ml of 2000 is %i percent', (totalMl, expected) => {
  expect(getProgressPercent(totalMl, 2000)).toBe(expected);
});
