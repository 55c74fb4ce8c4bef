import { formatPosition, getDistanceKm, parsePosition } from './geo';

test.each([
  '40.9782, 29.0431',
  '40.9782,29.0431',
  '  40.9782 29.0431\n',
  '(40.9782, 29.0431)',
  '40,9782, 29,0431',
  '40,9782,29,0431',
  '40,9782; 29,0431',
  '40.9782° N, 29.0431° E',
  '40,9782° K, 29,0431° D',
  `40°58'41.5"N 29°02'35.2"E`,
])('%j is parsed as a position', (text) => {
  expect(parsePosition(text)).toEqual({
    lat: expect.closeTo(40.9782, 4),
    lng: expect.closeTo(29.0431, 4),
  });
});

test.each(['-33.5, -70.5', '33.5 S, 70.5 W', '33,5° G, 70,5° B'])(
  '%j is south and west',
  (text) => {
    expect(parsePosition(text)).toEqual({ lat: -33.5, lng: -70.5 });
  },
);

test.each(['', '40.9782', '40,9782', '1.5, 2.5, 3.5', 'Kadıköy'])('%j is no position', (text) => {
  expect(parsePosition(text)).toBeNull();
});

test('a formatted position of whole degrees is parsed back', () => {
  expect(parsePosition(formatPosition({ lat: 41, lng: 0 }))).toEqual({ lat: 41, lng: 0 });
});

test('the distance from Kadıköy to Ankara is 345 km', () => {
  expect(getDistanceKm({ lat: 40.99, lng: 29.03 }, { lat: 39.93, lng: 32.86 })).toBeCloseTo(345, 0);
});
