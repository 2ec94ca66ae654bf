import { type ReactNode, useState } from 'react';

import { Button, Card, Column, Row, Text } from '../../ui';

type ChartCardProps = {
  title: string;
  /** A string is shown as a caption beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
};

type ExpandableRowsProps<Item> = {
  items: readonly Item[];
  /** The plural noun in "Show all 12 categories". */
  itemsName?: string;
  renderItem: (item: Item) => ReactNode;
};

const COLLAPSED_ROW_COUNT = 5;

export function ChartCard({ title, accessory, children }: ChartCardProps): ReactNode {
  return (
    <Card>
      <Row gap="small" justify="space-between">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {typeof accessory === 'string' ? (
          <Text variant="caption" color="textSecondary" align="right">
            {accessory}
          </Text>
        ) : (
          accessory
        )}
      </Row>
      {children}
    </Card>
  );
}

export function ChartNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

/** Shows the first rows of a card's list, and the rest on request. */
export function ExpandableRows<Item>({ items, itemsName = '', renderItem }: ExpandableRowsProps<Item>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes as much space as one more row.
  const isCollapsible = items.length > COLLAPSED_ROW_COUNT + 1;
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <Column>{(isCollapsible && !isExpanded ? items.slice(0, COLLAPSED_ROW_COUNT) : items).map(renderItem)}</Column>
      {isCollapsible && (
        <Button
          isCompact
          variant="secondary"
          label={isExpanded ? 'Show fewer' : `Show all ${items.length} ${itemsName}`.trimEnd()}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
