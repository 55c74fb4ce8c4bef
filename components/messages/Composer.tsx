import { useTranslation } from 'react-i18next';

import { EmergencyBanner } from '@/components/emergency/EmergencyBanner';
import { DiscardGuard, FieldError, IconButton, PermissionNotice, Row } from '@/components/ui';
import { MAX_MESSAGE_LENGTH } from '@/constants/messages';
import { useConsentCheck } from '@/hooks/useConsentCheck';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { useOutboxActions } from '@/hooks/useOutboxMessages';
import { useCurrentUser } from '@/hooks/useSession';
import { useVoiceRecorder } from '@/hooks/useVoiceRecorder';
import { countCodePoints } from '@/utils/text';

import { AttachButton } from './AttachButton';
import { ComposerInput } from './ComposerInput';
import { RecordingBar } from './RecordingBar';

interface ComposerProps {
  threadId: string;
  /** The patient's latest message, while it has no reply. Its emergency banner stays up. */
  unansweredText?: string;
}

export function Composer({ threadId, unansweredText = '' }: ComposerProps) {
  const { t } = useTranslation('messages');
  const user = useCurrentUser();
  const checkConsent = useConsentCheck();
  const [text, setText] = useMessageDraft(threadId);
  const { sendText, sendFiles } = useOutboxActions(threadId);
  const recorder = useVoiceRecorder((file) => void sendFiles([file]));
  const isPatient = user.role === 'patient';
  const length = countCodePoints(text);
  const excessLength = length - MAX_MESSAGE_LENGTH;

  function submitText() {
    if (!checkConsent()) return;
    // The server refuses NUL, which can arrive in pasted text.
    void sendText(text.replaceAll('\0', '').trim());
    setText('');
  }

  return (
    <>
      {isPatient && <EmergencyBanner compact text={length > 0 ? text : unansweredText} />}
      {recorder.isDenied && length === 0 && (
        <PermissionNotice
          icon="mic-off"
          title={t('voice.deniedTitle')}
          message={t('voice.deniedMessage')}
        />
      )}
      {excessLength > 0 && <FieldError message={t('composer.tooLong', { count: excessLength })} />}
      <DiscardGuard active={recorder.progress !== undefined} />
      {recorder.progress ? (
        <RecordingBar
          progress={recorder.progress}
          onCancel={recorder.cancelRecording}
          onSend={recorder.finishRecording}
        />
      ) : (
        <Row gap="sm" align="flex-end">
          <AttachButton onRequestOpen={checkConsent} onSend={sendFiles} />
          <ComposerInput value={text} onChangeText={setText} />
          {length > 0 ? (
            <IconButton
              icon="arrow-up"
              variant="primary"
              label={t('composer.send')}
              disabled={excessLength > 0}
              onPress={submitText}
            />
          ) : (
            <IconButton
              icon="mic"
              variant="primary"
              label={t('voice.record')}
              onPress={() => checkConsent() && recorder.startRecording()}
            />
          )}
        </Row>
      )}
    </>
  );
}
