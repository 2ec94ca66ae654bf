import type { ReactNode } from 'react';

import { Button, Card, Column, FieldError, Row, Text } from '../../ui';

export type RejectionCardProps = {
  title: string;
  reason: string | undefined;
  /** The alternative to discarding. */
  action?: { label: string; onPress: () => void };
  onDiscard: () => void;
};

/** A change that the server rejected, with its reason. */
export function RejectionCard({ title, reason, action, onDiscard }: RejectionCardProps): ReactNode {
  return (
    <Card>
      <Column gap="tight">
        <Text weight="semibold">{title}</Text>
        <FieldError message={reason} />
      </Column>
      <Row gap="small">
        <Button isCompact isFlexible variant="danger" label="Discard" onPress={onDiscard} />
        {action && <Button isCompact isFlexible variant="tonal" {...action} />}
      </Row>
    </Card>
  );
}
