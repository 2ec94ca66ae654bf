import type { ReactNode } from 'react';

import { Column, Row, Text } from '../../ui';

type FileRowProps = { leading: ReactNode; title: string; subtitle?: string; trailing?: ReactNode };

export function FileRow({ leading, title, subtitle, trailing }: FileRowProps): ReactNode {
  return (
    <Row gap="gap">
      {leading}
      <Column isFlexible>
        <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
