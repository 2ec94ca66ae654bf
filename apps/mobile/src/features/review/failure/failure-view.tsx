import type { Draft, DraftSource } from '@expense-tracker/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, EmptyState, Icon, IconTile, RADII, useColors, useIsCompactLayout } from '../../../ui';
import { BatchIllustration } from '../batch-illustration';
import { TranscriptCard } from '../transcript-card';
import { FailureActions, type Retry } from './failure-actions';
import { FailureScreen } from './failure-screen';

type FailureViewProps = {
  source: DraftSource;
  /** Absent when the upload failed, before the server made a draft. */
  draft?: Draft;
  transcript?: string;
  title: string;
  message: string;
  retry: Retry | null;
};

export function FailureView({ source, draft, transcript, title, message, retry }: FailureViewProps): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompactLayout() || transcript !== undefined;
  const illustration = isCompact ? (
    <IconTile icon={TriangleAlert} color={colors.warningFill} size={72} />
  ) : (
    <BatchIllustration source={source} attachmentId={draft?.attachmentId}>
      <Column
        align="center"
        justify="center"
        style={[styles.warning, { backgroundColor: colors.warningMuted, borderColor: colors.background }]}
      >
        <Icon icon={TriangleAlert} color="warning" />
      </Column>
    </BatchIllustration>
  );
  return (
    <FailureScreen draft={draft} footer={<FailureActions source={source} draft={draft} retry={retry} />}>
      {draft && transcript !== undefined && <TranscriptCard transcript={transcript} drafts={[draft]} />}
      <EmptyState illustration={illustration} title={title} message={message} />
    </FailureScreen>
  );
}

const styles = StyleSheet.create({
  warning: {
    position: 'absolute',
    right: -20,
    bottom: -12,
    width: 56,
    height: 56,
    borderWidth: 4,
    borderRadius: RADII.pill,
  },
});
