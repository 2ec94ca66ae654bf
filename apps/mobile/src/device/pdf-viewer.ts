import { viewDocument } from '@react-native-documents/viewer';

/** Shows a local PDF in Quick Look on iOS, and in the user's PDF app on Android. Rejects when there is no such app. */
export type PdfViewer = (uri: string) => Promise<void>;

export const openPdf: PdfViewer = async (uri) => {
  await viewDocument({ uri, mimeType: 'application/pdf', grantPermissions: 'read' });
};
