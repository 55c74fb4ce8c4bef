import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { errorResponse, stubApi } from '@/tests/api';
import { pressButton } from '@/tests/interactions';
import { renderWithProviders } from '@/tests/render';
import { createAttachment } from '@/tests/requests';

import { AttachmentGallery } from './AttachmentGallery';

const LINK_ROUTE = 'GET /attachments/attachment-1/link';
const photo = createAttachment();

function stubLink(signature: string) {
  const url = `http://localhost/files?signature=${signature}`;
  stubApi({ [LINK_ROUTE]: { url } });
  return url;
}

function getImageUris(): string[] {
  return screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
}

async function renderThumbnail() {
  const url = stubLink('first');
  renderWithProviders(<AttachmentGallery attachments={[photo]} />);
  await waitFor(() => expect(getImageUris()).toEqual([url]));
}

test('a photo is never cached on disk', async () => {
  await renderThumbnail();
  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('memory');
});

test('a photo opened after 6 minutes loads through a new link', async () => {
  await renderThumbnail();
  const newUrl = stubLink('second');
  jest.setSystemTime(Date.now() + 6 * 60_000);

  await pressButton('Open tooth.jpg');

  await waitFor(() => expect(getImageUris()).toEqual([newUrl, newUrl]));
});

test('a photo whose link fails can be retried in the viewer', async () => {
  stubApi({ [LINK_ROUTE]: errorResponse(500, 'internal_error') });
  renderWithProviders(<AttachmentGallery attachments={[photo]} />);
  await pressButton('Open tooth.jpg');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  const url = stubLink('first');

  fireEvent.press(retryButton);

  await waitFor(() => expect(getImageUris()).toEqual([url, url]));
});

test('a PDF opens in the system viewer under its own name', async () => {
  const url = stubLink('first');
  const name = 'Diş Röntgeni.pdf';
  const document = createAttachment({ kind: 'document', fileName: name, mime: 'application/pdf' });
  const { deviceServices } = renderWithProviders(<AttachmentGallery attachments={[document]} />);

  await pressButton(`Open ${name}`);

  await waitFor(() =>
    expect(deviceServices.fileViewer.openRemoteFile).toHaveBeenCalledWith({
      url,
      name,
      mime: 'application/pdf',
    }),
  );
});
