import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile, MediaPicker } from '@/types/media';

import { deleteIfExists } from './fileSystem';

const MAX_IMAGE_EDGE_PX = 2560;
const JPEG_QUALITY = 0.85;
const PDF_MIME = 'application/pdf';

/** iOS returns HEIC, sometimes labelled as JPEG. Re-encoding also drops the GPS tags. */
async function encodeAsJpeg(asset: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    if (Math.max(asset.width, asset.height) > MAX_IMAGE_EDGE_PX) {
      context.resize({ [asset.width > asset.height ? 'width' : 'height']: MAX_IMAGE_EDGE_PX });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    const baseName = asset.fileName?.replace(/\.[^.]+$/, '') ?? 'IMG';
    return { uri, name: `${baseName}.jpg`, mime: 'image/jpeg', sizeBytes: new File(uri).size };
  } finally {
    context.release();
    deleteIfExists(new File(asset.uri));
  }
}

async function encodePhotos({ assets }: ImagePicker.ImagePickerResult): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  // One at a time: a decoded 48-megapixel photo occupies about 200 MB.
  for (const asset of assets ?? []) photos.push(await encodeAsJpeg(asset));
  return photos;
}

export const mediaPicker: MediaPicker = {
  requestCameraPermission: async () =>
    (await ImagePicker.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied',
  takePhoto: async () =>
    encodePhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),
  pickPhotos: async (selectionLimit) =>
    encodePhotos(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      }),
    ),
  async pickPdfs({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ type: PDF_MIME, multiple: allowsMultiple });
    return (assets ?? []).map(({ uri, name }) => ({
      uri,
      name,
      mime: PDF_MIME,
      sizeBytes: new File(uri).size,
    }));
  },
};
