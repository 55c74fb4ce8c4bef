import { findProvince, searchProvinces } from './cities';

test('an empty search lists all 81 provinces', () => {
  expect(searchProvinces('')).toHaveLength(81);
});

test.each([
  ['ISTANBUL', 'İstanbul'],
  [' igdir ', 'Iğdır'],
  ['urfa', 'Şanlıurfa'],
  ['hakkari', 'Hakkâri'],
])('searching for "%s" finds %s', (searchText, expected) => {
  expect(searchProvinces(searchText)).toEqual([expected]);
});

test('prefix matches precede substring matches', () => {
  expect(searchProvinces('kar').slice(0, 4)).toEqual(['Karabük', 'Karaman', 'Kars', 'Ankara']);
});

test('a city abroad is not a province', () => {
  expect(findProvince('Berlin')).toBeUndefined();
});
