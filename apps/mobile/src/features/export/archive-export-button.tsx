import { ApiError, BYTES_PER_MEGABYTE, type ReportScope } from '@expense-tracker/domain';
import { useKeepAwake } from 'expo-keep-awake';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import {
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  ProgressBar,
  Row,
  Sheet,
  Text,
  useFormatters,
  useSheet,
} from '../../ui';
import { OfflineBanner } from '../account/offline-banner';
import { useIsOffline } from '../account/use-account';
import { formatPeriod } from '../charts/chart-formats';
import { type ArchiveProgress, RejectedChangesError } from './share-archive';
import { useArchiveExport } from './use-archive-export';

function describeError(error: Error): string {
  if (error instanceof RejectedChangesError) {
    return "Some changes in this period weren't saved. Fix or discard them in Transactions first.";
  }
  if (error instanceof ApiError) {
    return error.message;
  }
  // A failed download does not distinguish a lost connection from a full disk.
  return "Couldn't export. Check your connection and the free space on your phone.";
}

function ProgressCard({ scope, progress }: { scope: ReportScope; progress: ArchiveProgress | null }): ReactNode {
  const formatters = useFormatters();
  // iOS suspends the download when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const fraction = progress?.estimatedBytes ? Math.min(progress.receivedBytes / progress.estimatedBytes, 1) : 0;

  function getStatusText(): string {
    if (!progress) {
      return 'Saving your latest changes…';
    }
    const megabytes = progress.estimatedBytes / BYTES_PER_MEGABYTE;
    const sizeText = megabytes < 1 ? 'under 1 MB' : `${formatters.formatNumber(megabytes)} MB`;
    return `${formatters.formatPercent(fraction * 100)} downloaded · ${sizeText}`;
  }

  return (
    <Card>
      <Row gap="gap">
        <IconTile icon={FolderArchive} />
        <Column isFlexible>
          <Text weight="semibold">{formatPeriod(formatters, scope)}</Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {getStatusText()}
          </Text>
        </Column>
      </Row>
      <ProgressBar label="Export progress" fraction={fraction} />
    </Card>
  );
}

/** Exports `scope` as a ZIP, with a sheet for its progress. Closing the sheet cancels the export. */
export function ArchiveExportButton({ scope, isEmpty }: { scope: ReportScope; isEmpty: boolean }): ReactNode {
  const isOffline = useIsOffline();
  const { openSheet, control } = useSheet();
  const { progress, error, startExport, cancelExport } = useArchiveExport(scope, control.onClose);

  function handleStart(): void {
    openSheet();
    startExport();
  }

  function handleClose(): void {
    cancelExport();
    control.onClose();
  }

  return (
    <>
      <OfflineBanner />
      <Button icon={Share} label="Export with receipts" isDisabled={isEmpty || isOffline} onPress={handleStart} />
      <Sheet title="Export with receipts" isOpen={control.isOpen} onClose={handleClose}>
        {error ? (
          <>
            <Banner icon={CircleAlert} tone="danger" message={describeError(error)} />
            <Button label="Retry" onPress={startExport} />
          </>
        ) : (
          <ProgressCard scope={scope} progress={progress} />
        )}
        <Button variant="secondary" label="Cancel" onPress={handleClose} />
      </Sheet>
    </>
  );
}
