import type { Draft } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { useExtractionRetry } from '../../drafts/use-extraction-retry';
import { describeFailure } from './describe-failure';
import { FailureView } from './failure-view';
import { FormatQuestion } from './format-question';
import { PasswordQuestion } from './password-question';

type ExtractionFailureProps = { draft: Draft; transcript: string | undefined; onRetried: () => Promise<unknown> };

/** Asks for what extraction lacked, or says why it failed. */
export function ExtractionFailure({ draft, transcript, onRetried }: ExtractionFailureProps): ReactNode {
  const retry = useExtractionRetry(draft, onRetried);
  const { errorCode, source } = draft;
  if (errorCode === 'password_required' || errorCode === 'wrong_password') {
    return <PasswordQuestion draft={draft} retry={retry} />;
  }
  if (errorCode === 'ambiguous_date_order' || errorCode === 'ambiguous_decimal_separator') {
    return <FormatQuestion draft={draft} errorCode={errorCode} retry={retry} />;
  }

  const { canRetry, ...texts } = describeFailure(draft);
  return (
    <FailureView
      source={source}
      draft={draft}
      transcript={transcript}
      retry={canRetry ? { isPending: retry.isPending, onRetry: () => retry.mutate({}) } : null}
      {...texts}
    />
  );
}
