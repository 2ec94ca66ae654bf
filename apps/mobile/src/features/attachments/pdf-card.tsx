import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorMessage, NetworkError } from '../../api/network-error';
import { useDeviceAdapters } from '../../device/device-adapters';
import { Card, Chevron, Column, Icon, showToast, Touchable, useColors } from '../../ui';
import { FileRow } from './file-row';
import { type FileReference, useFileLoader, useFileUri } from './use-file-uri';

/** `children` are shown below the file. */
type PdfCardProps = { reference: FileReference; title: string; subtitle?: string; children?: ReactNode };

function PdfThumbnail({ reference }: { reference: FileReference }): ReactNode {
  const colors = useColors();
  const { data: uri } = useFileUri(reference, 'thumbnail');
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.thumbnail, { backgroundColor: colors.primaryMuted, borderColor: colors.border }]}
    >
      {uri === undefined ? (
        <Icon icon={FileText} color="primary" />
      ) : (
        <Image source={{ uri }} cachePolicy="memory" contentPosition="top" style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
}

/** A PDF's first page and name. A tap opens the file in the system's viewer. */
export function PdfCard({ reference, title, subtitle = 'Tap to open the PDF', children }: PdfCardProps): ReactNode {
  const colors = useColors();
  const { openPdf } = useDeviceAdapters();
  const loadPdf = useFileLoader(reference, 'pdf');
  const viewing = useMutation({
    mutationFn: async () => openPdf(await loadPdf()),
    onError: (error) =>
      showToast('error', error instanceof NetworkError ? getErrorMessage(error) : 'No app here can open this PDF.'),
  });
  return (
    <Card>
      <Touchable aria-label={`Open ${title}`} disabled={viewing.isPending} onPress={() => viewing.mutate()}>
        <FileRow
          leading={<PdfThumbnail reference={reference} />}
          title={title}
          subtitle={subtitle}
          trailing={viewing.isPending ? <ActivityIndicator color={colors.textSecondary} /> : <Chevron />}
        />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 56, borderWidth: 1, borderRadius: 8, overflow: 'hidden' },
});
