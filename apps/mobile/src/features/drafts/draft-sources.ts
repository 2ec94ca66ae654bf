import type { DraftSource } from '@expense-tracker/domain';
import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import ScanLine from 'lucide-react-native/icons/scan-line';

export const DRAFT_SOURCES: Record<DraftSource, { name: string; icon: LucideIcon; progressMessage: string }> = {
  receipt: { name: 'Receipt', icon: ScanLine, progressMessage: 'Reading your receipt…' },
  pdf: { name: 'PDF', icon: FileText, progressMessage: 'Reading your PDF…' },
  csv: { name: 'CSV file', icon: FileSpreadsheet, progressMessage: 'Reading your file…' },
  voice: { name: 'Voice entry', icon: Mic, progressMessage: 'Transcribing…' },
  chat: { name: 'Chat message', icon: MessageCircle, progressMessage: 'Reading your message…' },
};
