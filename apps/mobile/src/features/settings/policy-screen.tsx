import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Card, Column, IconTile, Row, Screen, ScreenHeader, Text } from '../../ui';

export type PolicySection = { icon: LucideIcon; title: string; text: string };

export function PolicyScreen({ title, sections }: { title: string; sections: PolicySection[] }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {sections.map((section) => (
        <Card key={section.title}>
          <Row gap="gap" align="flex-start">
            <IconTile icon={section.icon} />
            <Column isFlexible gap="tight">
              <Text role="heading" variant="heading">
                {section.title}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {section.text}
              </Text>
            </Column>
          </Row>
        </Card>
      ))}
    </Screen>
  );
}
