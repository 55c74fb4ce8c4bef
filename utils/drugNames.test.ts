import drugNames from '@/assets/drugNames.json';

import { searchDrugNames } from './drugNames';
import { foldText } from './text';

const searchNames = (query: string) => searchDrugNames(query).map(({ name }) => name);

describe('searchDrugNames', () => {
  test.each([
    ['KOLSISIN', 'Kolşisin'],
    ['ınsulın glarj', 'İnsülin glarjin'],
    ['aferin', 'A-Ferin'],
    ['  parol ', 'Parol'],
    ['b12', 'B12 vitamini'],
  ])('finds "%s" as %s', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  test('ranks a prefix above a match inside a name', () => {
    expect(searchNames('omeprazole')).toEqual(['Omeprazole', 'Esomeprazole']);
  });

  test.each(['paracetamol', 'parasetamol'])('gives %s the rxcui of acetaminophen', (query) => {
    expect(searchDrugNames(query)[0]?.rxcui).toBe('161');
  });

  test('returns at most `limit` names', () => {
    expect(searchDrugNames('in', 3)).toHaveLength(3);
  });

  test.each(['', 'a', '--', 'no such medicine'])('suggests nothing for "%s"', (query) => {
    expect(searchDrugNames(query)).toEqual([]);
  });
});

describe('the bundled list', () => {
  test('has at least 600 names', () => {
    expect(drugNames.length).toBeGreaterThanOrEqual(600);
  });

  test('has no duplicate name', () => {
    expect(new Set(drugNames.map(({ name }) => foldText(name))).size).toBe(drugNames.length);
  });
});
