import { type Draft, TRANSCRIPTION_FAILED_MESSAGE, UNREADABLE_DOCUMENT_MESSAGE } from '@expense-tracker/domain';

type FailureDescription = { title: string; message: string; canRetry: boolean };

const RETENTION_NOTICE = "We'll keep this one for 24 hours.";

export function describeFailure({ source, errorCode, error }: Draft): FailureDescription {
  const reason = error?.length ? error : UNREADABLE_DOCUMENT_MESSAGE;
  const inputFailure = { title: "Couldn't use this file", message: reason, canRetry: false };
  switch (errorCode) {
    case 'transcription_failed':
      return {
        title: TRANSCRIPTION_FAILED_MESSAGE,
        message: 'Try somewhere quieter, close to the microphone. Voice entry understands English.',
        canRetry: false,
      };
    case 'no_amount':
      return { title: 'No amount found', message: reason, canRetry: false };
    case 'invalid_file':
    case 'limit_exceeded':
      return inputFailure;
    case 'unreadable': {
      const advice =
        source === 'pdf' ? 'We found no invoice or statement in it.' : 'A sharper photo in good light usually helps.';
      return source === 'csv'
        ? inputFailure
        : { title: reason, message: `${advice} ${RETENTION_NOTICE}`, canRetry: true };
    }
    default:
      return { title: reason, message: `Try again in a moment. ${RETENTION_NOTICE}`, canRetry: true };
  }
}
