import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Pressable } from 'react-native';

import { LatestArticles } from '@/components/articles/LatestArticles';
import { errorResponse, pageOf, stubApi } from '@/tests/api';
import { dentalArea, eyeArea } from '@/tests/areas';
import { createArticle } from '@/tests/articles';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { pressButton, pressControl } from '@/tests/interactions';
import { renderScreen, renderWithProviders } from '@/tests/render';
import type { VideoPlayerProps } from '@/types/device';
import type { ArticleDetail } from '@/types/generated';

import { ArticleScreen } from './ArticleScreen';
import { ArticlesScreen } from './ArticlesScreen';

async function renderArticle(
  overrides: Partial<ArticleDetail> = {},
  deviceServices = createFakeDeviceServices(),
) {
  stubApi({ 'GET /articles/implants': createArticle(overrides) });
  renderScreen(ArticleScreen, { articleId: 'implants' }, { deviceServices });
  await screen.findByText('What to ask.');
}

beforeEach(() => {
  stubApi({
    'GET /areas': pageOf([dentalArea, eyeArea]),
    'GET /articles/areas': { areaIds: ['dental'] },
  });
});

describe('ArticlesScreen', () => {
  test('opens the pressed article', async () => {
    stubApi({ 'GET /articles': pageOf([createArticle()]) });
    const { onNavigate } = renderWithProviders(<ArticlesScreen />);

    await pressButton('Before an implant, 4 min read');

    expect(onNavigate.mock.calls[0]?.[0].payload).toMatchObject({
      name: 'Article',
      params: { articleId: 'implants' },
    });
  });

  test("requests the selected area in the user's language", async () => {
    const requests = stubApi({ 'GET /articles': pageOf([]) });
    renderWithProviders(<ArticlesScreen />);

    await pressControl('radio', 'Dental');

    await screen.findByRole('button', { name: 'Show all articles' });
    expect(requests.at(-1)?.query).toEqual({ language: 'en', areaId: 'dental' });
  });

  test('offers no filter for an area without articles', async () => {
    renderWithProviders(<ArticlesScreen />);

    await screen.findByRole('radio', { name: 'Dental' });

    expect(screen.queryByRole('radio', { name: 'Eye' })).toBeNull();
  });

  test('shows a failed load as an error and not as an empty list', async () => {
    stubApi({ 'GET /articles': errorResponse(500, 'internal_error') });
    renderWithProviders(<ArticlesScreen />);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('No articles here yet')).toBeNull();
  });
});

describe('ArticleScreen', () => {
  test.each(['Esen editors', /28 Sep/, /Consult a physician/])('shows %s', async (expected) => {
    await renderArticle();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('renders Markdown without its markup', async () => {
    await renderArticle({ body: '## Steps\n\n3. A **firm** "no"\n   & more\n\n> Don\'t wait' });

    expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
    expect(screen.getByText('3.')).toBeOnTheScreen();
    expect(screen.getByText('A firm "no" & more')).toBeOnTheScreen();
    expect(screen.getByText("Don't wait")).toBeOnTheScreen();
  });

  test('labels each table cell with its column', async () => {
    await renderArticle({ body: '| Method |\n|---|\n| LASIK |\n| PRK |' });

    expect(screen.getAllByText('Method')).toHaveLength(2);
  });

  test('opens a web link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderArticle({ body: '[Source](https://health.example/guide)' });

    await pressControl('link', 'Source');

    expect(openUrl).toHaveBeenCalledWith('https://health.example/guide');
  });

  test('shows a link with another scheme as plain text', async () => {
    await renderArticle({ body: '[Source](file:///guide)' });

    expect(screen.getByText('Source')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('mounts the player again when a failed video is retried', async () => {
    function FailingPlayer({ onError }: VideoPlayerProps) {
      return <Pressable aria-label="Player" onPress={onError} />;
    }
    await renderArticle(
      { videoUrl: '/video.mp4' },
      { ...createFakeDeviceServices(), VideoPlayer: FailingPlayer },
    );

    fireEvent.press(screen.getByLabelText('Player'));
    fireEvent.press(screen.getByText('Try again'));

    expect(screen.getByLabelText('Player')).toBeOnTheScreen();
  });
});

describe('LatestArticles', () => {
  test('prefetches its articles for offline reading', async () => {
    const requests = stubApi({ 'GET /articles': pageOf([createArticle()]) });
    renderWithProviders(<LatestArticles />);

    await screen.findByText('Before an implant');

    expect(requests.map(({ route }) => route)).toContain('GET /articles/implants');
  });

  test('is absent when nothing is published', async () => {
    stubApi({ 'GET /articles': pageOf([]) });
    renderWithProviders(<LatestArticles />);

    await waitFor(() => expect(screen.queryByText('Latest articles')).toBeNull());
  });
});
