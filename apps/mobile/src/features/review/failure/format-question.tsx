import type { Draft } from '@expense-tracker/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';

import { Button, EmptyState, IconTile } from '../../../ui';
import type { ExtractionRetry } from '../../drafts/use-extraction-retry';
import { FailureScreen } from './failure-screen';

const QUESTIONS = {
  ambiguous_date_order: {
    icon: CalendarDays,
    title: 'How are dates written?',
    answers: [
      { label: 'Day first (31/12)', options: { dateOrder: 'dayFirst' } },
      { label: 'Month first (12/31)', options: { dateOrder: 'monthFirst' } },
    ],
  },
  ambiguous_decimal_separator: {
    icon: Coins,
    title: 'How are amounts written?',
    answers: [
      { label: 'Decimal point (1,234.56)', options: { decimalSeparator: '.' } },
      { label: 'Decimal comma (1.234,56)', options: { decimalSeparator: ',' } },
    ],
  },
} as const;

type FormatQuestionProps = { draft: Draft; errorCode: keyof typeof QUESTIONS; retry: ExtractionRetry };

/** The draft's error quotes the value that can be read in two ways. */
export function FormatQuestion({ draft, errorCode, retry }: FormatQuestionProps): ReactNode {
  const { icon, title, answers } = QUESTIONS[errorCode];
  const footer = answers.map(({ label, options }) => (
    <Button
      key={label}
      variant="tonal"
      label={label}
      isDisabled={retry.isPending}
      isLoading={retry.isPending && retry.variables === options}
      onPress={() => retry.mutate(options)}
    />
  ));
  return (
    <FailureScreen draft={draft} footer={footer}>
      <EmptyState illustration={<IconTile icon={icon} size={72} />} title={title} message={draft.error ?? ''} />
    </FailureScreen>
  );
}
