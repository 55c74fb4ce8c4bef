export const cities = {
  title: 'Choose a city',
  search: 'Search cities',
  abroadHint: 'Living abroad? Type your city’s name.',
  useTyped: 'Use “{{city}}”',
  abroad: 'A city outside Turkey',
  noMatch: 'No province has that name. Check the spelling.',
} as const;
