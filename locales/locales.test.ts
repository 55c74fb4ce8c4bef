import { resources } from '.';

function flatten(value: object, prefix = ''): [string, string][] {
  return Object.entries(value).flatMap(([key, child]): [string, string][] =>
    typeof child === 'string' ? [[prefix + key, child]] : flatten(child, `${prefix}${key}.`),
  );
}

// A language may spell out the count in a plural form, as in "one offer".
function listPlaceholders(text = '') {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

test('every Turkish text has the placeholders of its English text', () => {
  const turkish = new Map(flatten(resources.tr));

  const mismatches = flatten(resources.en).filter(
    ([key, text]) => listPlaceholders(text).join() !== listPlaceholders(turkish.get(key)).join(),
  );

  expect(mismatches).toEqual([]);
});
