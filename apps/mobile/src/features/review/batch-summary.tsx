import { type DraftsResponse, findDraftPeriod, isReadyDraft, type ReadyDraft } from '@expense-tracker/domain';
import { compact, uniq } from 'es-toolkit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactNode } from 'react';

import { Banner, Card, type Formatters, IconTile, useFormatters } from '../../ui';
import { FileRow } from '../attachments/file-row';
import { PdfCard } from '../attachments/pdf-card';
import { StoredPhotoCard } from '../attachments/photo-card';
import { formatPeriod } from '../charts/chart-formats';
import { DRAFT_SOURCES } from '../drafts/draft-sources';
import { BalanceResult } from './balance-result';
import { TranscriptCard } from './transcript-card';

type BatchProps = { batch: DraftsResponse };

/** "1 Mar – 24 Mar · EUR" */
function describeRows(drafts: ReadyDraft[], formatters: Formatters): string {
  const period = findDraftPeriod(drafts);
  const currencies = uniq(drafts.map(({ fields }) => fields.currency));
  return compact([period && formatPeriod(formatters, period), currencies.join(', ')]).join(' · ');
}

function BatchInput({ batch: { drafts: allDrafts, transcript, fileName, balanceCheck } }: BatchProps): ReactNode {
  const formatters = useFormatters();
  const drafts = allDrafts.filter(isReadyDraft);
  const [draft] = drafts;
  if (transcript !== undefined) {
    return <TranscriptCard transcript={transcript} drafts={drafts} />;
  }
  if (!draft || draft.source === 'chat') {
    return null;
  }

  const reference = { uploadId: draft.batchId, attachmentId: draft.attachmentId };
  if (draft.source === 'receipt') {
    const { amount, taxAmount, merchant, date } = draft.fields.regions ?? {};
    return <StoredPhotoCard reference={reference} regions={compact([amount, taxAmount, merchant, date])} />;
  }
  const { name, icon } = DRAFT_SOURCES[draft.source];
  const file = { title: fileName ?? name, subtitle: drafts.length > 1 ? describeRows(drafts, formatters) : undefined };
  const balanceResult = balanceCheck && <BalanceResult balanceCheck={balanceCheck} />;
  return draft.source === 'pdf' ? (
    <PdfCard reference={reference} {...file}>
      {balanceResult}
    </PdfCard>
  ) : (
    <Card>
      <FileRow leading={<IconTile icon={icon} />} {...file} />
      {balanceResult}
    </Card>
  );
}

/** The photo, file or transcript of a batch, and the request to check it. Memoised, because it reads every draft. */
export const BatchSummary = memo(function BatchSummary({ batch }: BatchProps): ReactNode {
  return (
    <>
      <BatchInput batch={batch} />
      <Banner icon={Sparkles} message="Check AI-extracted values before saving" />
    </>
  );
});
