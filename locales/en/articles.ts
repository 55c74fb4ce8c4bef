export const articles = {
  latest: 'Latest articles',
  seeAll: 'See all',
  seeAllLabel: 'See all articles and videos',
  title: 'Articles and videos',
  allAreas: 'All',
  readingTime: '{{minutes}} min read',
  videoTime: 'Video · {{minutes}} min',
  emptyTitle: 'No articles here yet',
  emptyMessage: 'Guides to treatments and everyday health will appear here.',
  showAll: 'Show all articles',
  disclaimer:
    'This is general information, not medical advice, a diagnosis or a treatment. Consult a physician.',
  videoFailedTitle: 'The video couldn’t be played',
  videoFailedMessage: 'Check your connection and try again. You can still read the text below.',
  linkFailed: 'The link couldn’t be opened.',
} as const;
