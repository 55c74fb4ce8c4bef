import type { FileSystem } from '@/types/device';
import type { AudioRecorder } from '@/types/media';

import type { DeviceStateStore } from './deviceState';
import { simulatePermission } from './simulatedServices';

const SAMPLE_RATE_HZ = 8000;
const TONE_HZ = 330;
const HEADER_SIZE_BYTES = 44;
const STATUS_INTERVAL_MS = 100;
const WAV_MIME = 'audio/wav';

/** A quiet tone, as 8-bit mono PCM. */
function encodeWav(durationSec: number): Uint8Array {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const bytes = new Uint8Array(HEADER_SIZE_BYTES + sampleCount);
  const header = new DataView(bytes.buffer);
  bytes.set(new TextEncoder().encode('RIFF....WAVEfmt '));
  header.setUint32(4, bytes.length - 8, true);
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE_HZ, true);
  header.setUint32(28, SAMPLE_RATE_HZ, true); // Bytes per second
  header.setUint16(32, 1, true); // Bytes per frame
  header.setUint16(34, 8, true); // Bits per sample
  bytes.set(new TextEncoder().encode('data'), 36);
  header.setUint32(40, sampleCount, true);
  for (let index = 0; index < sampleCount; index += 1) {
    const phase = (2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE_HZ;
    bytes[HEADER_SIZE_BYTES + index] = 128 + 12 * Math.sin(phase);
  }
  return bytes;
}

export function simulateRecorder(store: DeviceStateStore, fileSystem: FileSystem): AudioRecorder {
  return {
    ...simulatePermission(store, 'microphone'),
    async startRecording({ maxDurationSec, onStatus }) {
      const startedAt = Date.now();
      const getDurationSec = (): number =>
        Math.min(
          maxDurationSec,
          store.getState().recordingDurationSec ?? (Date.now() - startedAt) / 1000,
        );
      const timer = setInterval(() => {
        const durationSec = getDurationSec();
        const level = Math.abs(Math.sin(Date.now()));
        onStatus({ durationSec, level, hasEnded: durationSec === maxDurationSec });
      }, STATUS_INTERVAL_MS);
      return {
        async stop() {
          clearInterval(timer);
          const durationSec = getDurationSec();
          const bytes = encodeWav(durationSec);
          const uri = await fileSystem.writeTemporaryFile(bytes, WAV_MIME);
          return { uri, name: 'voice.wav', mime: WAV_MIME, sizeBytes: bytes.length, durationSec };
        },
        cancel: async () => clearInterval(timer),
      };
    },
  };
}
