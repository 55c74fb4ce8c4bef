import { parseCode } from './signInCode';

test.each([
  ['a partial code', '123', '123'],
  ['a code with a space', '123 456', '123456'],
  ['a code with a hyphen and a line break', '123-456\n', '123456'],
  ['a code inside a sentence', 'For 10 minutes, your code is 123456.', '123456'],
  ['a code pasted after typed digits', '99123456', '123456'],
  ['a seventh keystroke', '1234567', '123456'],
])('parses %s', (_description, text, expected) => {
  expect(parseCode(text)).toBe(expected);
});
