import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, IconTile, Row, SPACING, Text } from '../../ui';

const BENEFITS = [
  { icon: ScanLine, title: 'Receipt scanning', description: 'Merchant, total, tax and category' },
  { icon: Mic, title: 'Voice and chat entry', description: 'One sentence is enough' },
  { icon: FileText, title: 'PDF import', description: 'Invoices and whole statements' },
  { icon: ChartColumn, title: 'Deep analytics', description: 'Every chart, for any period' },
  { icon: Sparkles, title: 'Assistant', description: 'Answers from your own history' },
];

export function BenefitList(): ReactNode {
  return BENEFITS.map(({ icon, title, description }) => (
    <Row key={title} accessible gap="gap">
      <IconTile icon={icon} />
      <Column isFlexible>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Column>
    </Row>
  ));
}

/** Only the titles, so that all of them fit above the plans on a short screen. */
export function CompactBenefitList(): ReactNode {
  return (
    <Row style={styles.compactList}>
      {BENEFITS.map(({ icon, title }, index) => (
        <Row key={title} gap="tight" style={index % 2 === 0 ? styles.firstColumn : styles.secondColumn}>
          <Icon icon={icon} color="primary" size={16} />
          <Text variant="caption" weight="medium">
            {title}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  compactList: { flexWrap: 'wrap', rowGap: SPACING.small },
  firstColumn: { width: '48%' },
  secondColumn: { width: '52%' },
});
