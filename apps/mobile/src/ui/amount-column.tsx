import type { ReactNode } from 'react';

import { Column } from './layout';
import { Text } from './text';

type AmountColumnProps = { text: string; caption?: string; isIncome?: boolean };

/** The amount at the end of a list row. */
export function AmountColumn({ text, caption, isIncome = false }: AmountColumnProps): ReactNode {
  return (
    <Column align="flex-end">
      <Text weight="semibold" color={isIncome ? 'income' : 'text'} isTabular>
        {text}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" isTabular>
          {caption}
        </Text>
      )}
    </Column>
  );
}
