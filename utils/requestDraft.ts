import { MAX_COMPLAINT_LENGTH, MIN_COMPLAINT_LENGTH } from '@/constants/requests';
import type { RequestDetail } from '@/types/generated';
import type { CentreChoice, DraftFile, RequestDraft } from '@/types/requestDraft';

import { isActiveTarget } from './requests';
import { countCodePoints } from './text';

export function isValidComplaint(complaint: string): boolean {
  const length = countCodePoints(complaint);
  return length >= MIN_COMPLAINT_LENGTH && length <= MAX_COMPLAINT_LENGTH;
}

/** Whether replacing the draft would lose something that the patient entered. */
export function hasDraftContent({ complaint, files }: RequestDraft): boolean {
  return complaint.trim() !== '' || files.length > 0;
}

/** A centre that was chosen for another area stays in the draft, but receives nothing. */
export function getRecipients({ centres, areaId }: RequestDraft): CentreChoice[] {
  return centres.filter((centre) => areaId !== null && centre.areaIds.includes(areaId));
}

export function isLocalFile(file: DraftFile): boolean {
  return file.sourceIndex === null;
}

/** The content of "Request again". It omits centres that declined or whose access was revoked. */
export function copyToDraft(request: RequestDetail): Partial<RequestDraft> {
  return {
    sourceRequestId: request.id,
    complaint: request.complaint,
    areaId: request.areaId,
    files: request.attachments.map(({ id, fileName, mime, sizeBytes }, sourceIndex) => ({
      id,
      name: fileName,
      mime,
      sizeBytes,
      sourceIndex,
      attachmentId: id,
    })),
    centres: request.centres
      .filter(isActiveTarget)
      .map(({ id, name }) => ({ id, name, areaIds: [request.areaId] })),
  };
}
