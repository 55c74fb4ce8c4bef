import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '@/tests/render';

import { DebouncedSearchField } from './DebouncedSearchField';

test('reports consecutive keystrokes as one trimmed query', async () => {
  const onSearch = jest.fn();
  renderWithProviders(<DebouncedSearchField placeholder="Search" onSearch={onSearch} />);

  for (const text of ['m', 'mo', 'moda ']) {
    fireEvent.changeText(screen.getByPlaceholderText('Search'), text);
  }

  await waitFor(() => expect(onSearch.mock.calls).toEqual([['moda']]));
});
