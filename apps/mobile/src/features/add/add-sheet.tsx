import { hasProAccess } from '@expense-tracker/domain';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  BrandCard,
  Card,
  Column,
  IconTile,
  ProBadge,
  Row,
  Sheet,
  type SheetControl,
  Text,
  Touchable,
  useColors,
} from '../../ui';
import { useIsOffline, usePlan } from '../account/use-account';

type AddOption = { title: string; description: string; icon: LucideIcon; path: string; usesModel: boolean };
type OptionTileProps = { option: AddOption; isFeatured?: boolean; onClose: () => void };

const SCAN_OPTION: AddOption = {
  title: 'Scan receipt',
  description: 'Merchant, total and tax from a photo',
  icon: ScanLine,
  path: '/scan',
  usesModel: true,
};
const OPTION_ROWS: AddOption[][] = [
  [
    { title: 'Manual', description: 'Works offline', icon: PencilLine, path: '/entry', usesModel: false },
    { title: 'Voice', description: 'Say what you spent', icon: Mic, path: '/voice', usesModel: true },
  ],
  [
    { title: 'Chat', description: 'Type a sentence', icon: MessageCircle, path: '/chat', usesModel: true },
    { title: 'Import PDF', description: 'Invoice or statement', icon: FileText, path: '/import', usesModel: true },
  ],
];

function OptionTile({ option, isFeatured = false, onClose }: OptionTileProps): ReactNode {
  const colors = useColors();
  const isLocked = !hasProAccess(usePlan()) && option.usesModel;
  const isDisabled = useIsOffline() && option.usesModel;

  function openOption(): void {
    onClose();
    router.navigate(isLocked ? '/paywall' : option.path);
  }

  const lockBadge = isLocked && <ProBadge />;
  const caption = (
    <Column isFlexible={isFeatured}>
      <Text variant="heading">{option.title}</Text>
      <Text variant="caption" color="textSecondary">
        {isDisabled ? 'Needs connection' : option.description}
      </Text>
    </Column>
  );
  return (
    <Touchable
      disabled={isDisabled}
      onPress={openOption}
      style={[!isFeatured && styles.tile, isDisabled && styles.disabled]}
    >
      {isFeatured ? (
        <BrandCard>
          <Row gap="gap">
            <IconTile icon={option.icon} color={colors.brandSurface} backgroundColor={colors.accent} size={48} />
            {caption}
            {lockBadge}
          </Row>
        </BrandCard>
      ) : (
        <Card style={styles.card}>
          <Row align="flex-start" justify="space-between">
            <IconTile icon={option.icon} />
            {lockBadge}
          </Row>
          {caption}
        </Card>
      )}
    </Touchable>
  );
}

export function AddSheet(control: SheetControl): ReactNode {
  return (
    <Sheet title="Add a transaction" {...control}>
      <OptionTile isFeatured option={SCAN_OPTION} onClose={control.onClose} />
      {OPTION_ROWS.map((options, rowIndex) => (
        <Row key={rowIndex} gap="gap" align="stretch">
          {options.map((option) => (
            <OptionTile key={option.path} option={option} onClose={control.onClose} />
          ))}
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 }, card: { flexGrow: 1 }, disabled: { opacity: 0.55 } });
