import { formatFileSize } from './fileSize';

test.each([
  [3, 'en', '1 KB'],
  [348_160, 'en', '340 KB'],
  [1_048_000, 'en', '1.0 MB'],
  [1_887_437, 'tr', '1,8 MB'],
] as const)('formats %d bytes in %s as %s', (sizeBytes, language, expected) => {
  expect(formatFileSize(sizeBytes, language)).toBe(expected);
});
