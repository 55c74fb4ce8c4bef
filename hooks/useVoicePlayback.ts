import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import { toApiError } from '@/services/api/errors';
import { type PlaybackSource, VoicePlayer } from '@/services/voicePlayer';
import type { PlaybackStatus } from '@/types/media';
import type { ChatFile } from '@/types/messages';

import { fetchAttachmentUrl } from './useAttachments';
import { useErrorMessage } from './useErrorMessage';
import { useAccountStorage } from './useSession';

/** `status` is undefined while the message is not loaded in the player. */
export function useVoicePlayback(file: ChatFile) {
  const { t } = useTranslation('messages');
  const { audioPlayer, fileSystem } = useDeviceServices();
  const { files } = useAccountStorage();
  const getErrorMessage = useErrorMessage();
  const [status, setStatus] = useState<PlaybackStatus>();
  const [player] = useState(() => new VoicePlayer(audioPlayer, setStatus));
  useEffect(() => () => player.stop(), [player]);

  async function loadSource(): Promise<PlaybackSource> {
    if (!file.storedFile) return { uri: await fetchAttachmentUrl(file.id) };
    const { uri } = await files.createTemporaryFile(file.storedFile);
    return { uri, dispose: () => fileSystem.deleteTemporaryFile(uri) };
  }

  function showError(error: unknown): void {
    const isOffline = toApiError(error).code === 'offline';
    showToast(isOffline ? getErrorMessage(error) : t('voice.playbackFailed'), { tone: 'error' });
  }

  return {
    status,
    seekTo: (positionSec: number) => player.seekTo(positionSec),
    togglePlayback() {
      if (status === undefined) void player.play(loadSource, showError);
      else if (status.state === 'paused') player.resume();
      else if (status.state === 'playing') player.pause();
      else player.stop();
    },
  };
}
