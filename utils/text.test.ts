import { countCodePoints, foldText, getInitials } from './text';

test.each([
  ['İstanbul', 'istanbul'],
  ['ISTANBUL', 'istanbul'],
  ['Şişli', 'sisli'],
  ['IŞIK', 'isik'],
  ['Işık', 'isik'],
  ['Çağrı Öztürk', 'cagri ozturk'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('counts an emoji as one code point and ignores surrounding whitespace', () => {
  expect(countCodePoints('  diş 🦷\n')).toBe(5);
});

test.each([
  ['Boğaz Dental', 'BD'],
  ['Moda Ağız ve Diş', 'MA'],
  ['irem ışık', 'İI'],
  ['Göz & Lazer', 'GL'],
  ['  Elif ', 'E'],
  ['', ''],
])('gives %j the initials %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
