import { useTranslation } from 'react-i18next';

import { MAX_FILE_SIZE_BYTES } from '@/constants/attachments';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import type { LocalFile } from '@/types/media';

import { useOpenSettingsAction } from './useOpenSettingsAction';

export type FileSource = 'camera' | 'library' | 'document';

/**
 * Returns a function that opens a system picker and resolves with the files within the size limit.
 * A denied camera, an unreadable file or an oversized one is explained in a toast.
 */
export function useFilePicker() {
  const { t } = useTranslation('attachments');
  const { mediaPicker, fileSystem } = useDeviceServices();
  const settingsAction = useOpenSettingsAction();

  async function openPicker(source: FileSource, selectionLimit: number): Promise<LocalFile[]> {
    if (source === 'library') return mediaPicker.pickPhotos(selectionLimit);
    if (source === 'document') return mediaPicker.pickPdfs({ allowsMultiple: selectionLimit > 1 });
    if ((await mediaPicker.requestCameraPermission()) === 'granted') return mediaPicker.takePhoto();
    showToast(t('cameraDenied'), { action: settingsAction });
    return [];
  }

  return async function pickFiles(source: FileSource, selectionLimit: number) {
    const files = await openPicker(source, selectionLimit).catch(() => {
      showToast(t('unreadable'), { tone: 'error' });
      return [];
    });
    const oversizedFiles = files.filter((file) => file.sizeBytes > MAX_FILE_SIZE_BYTES);
    for (const { name, uri } of oversizedFiles) {
      showToast(t('tooLarge', { name }), { tone: 'error' });
      await fileSystem.deleteTemporaryFile(uri);
    }
    return files.filter((file) => !oversizedFiles.includes(file));
  };
}
