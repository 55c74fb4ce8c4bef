import type { SuggestedArea } from './generated';
import type { StoredFile } from './media';

export type RequestStep = 'complaint' | 'area' | 'files' | 'centres' | 'review';

export interface DraftFile extends Pick<StoredFile, 'id' | 'name' | 'mime' | 'sizeBytes'> {
  /** Null until a local file's upload completes. */
  attachmentId: string | null;
  /** The index among the source request's attachments. Null for a file stored on the device. */
  sourceIndex: number | null;
}

export interface CentreChoice {
  id: string;
  name: string;
  areaIds: string[];
}

export interface RequestDraft {
  step: RequestStep;
  complaint: string;
  /** Empty when matching failed or found nothing. */
  suggestions: SuggestedArea[];
  areaId: string | null;
  files: DraftFile[];
  /** The request that "Request again" started from. */
  sourceRequestId: string | null;
  centres: CentreChoice[];
  /** Set by the first attempt to send and cleared by an edit, so only a retry repeats it. */
  clientId: string | null;
}
