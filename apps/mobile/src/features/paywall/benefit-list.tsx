import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Column, IconTile, Row, Text } from '../../ui';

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
