import type { Category, Tag, TransactionType } from '@expense-tracker/domain';
import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { Button, CategoryIcon, Chevron, EmptyState, IconTile, ListRow, RowGroup, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import type { UsageCounter } from './use-usage-counter';

type CatalogRowProps = { leading: ReactNode; title: string; usageCount: number | null; onPress: () => void };
type CategoryListProps = { kind: TransactionType; countUsage: UsageCounter; onOpen: (category: Category) => void };
type TagListProps = { countUsage: UsageCounter; onOpen: (tag: Tag) => void; onCreate: () => void };

function CatalogRow({ usageCount, ...props }: CatalogRowProps): ReactNode {
  const { formatCount } = useFormatters();
  const subtitle = usageCount === null ? 'Counting…' : formatCount(usageCount, 'transaction');
  return <ListRow subtitle={usageCount === 0 ? 'Not used yet' : subtitle} trailing={<Chevron />} {...props} />;
}

export function CategoryList({ kind, countUsage, onOpen }: CategoryListProps): ReactNode {
  const categories = useReplicaView().categories.filter((category) => category.kind === kind);
  return (
    <RowGroup>
      {categories.map((category) => (
        <CatalogRow
          key={category.id}
          leading={<CategoryIcon category={category} />}
          title={category.name}
          usageCount={countUsage(category.id)}
          onPress={() => onOpen(category)}
        />
      ))}
    </RowGroup>
  );
}

export function TagList({ countUsage, onOpen, onCreate }: TagListProps): ReactNode {
  const { tags } = useReplicaView();
  if (tags.length === 0) {
    return (
      <EmptyState
        illustration={<IconTile icon={TagIcon} size={72} />}
        title="No tags yet"
        message="Tags gather the transactions of a trip, a client or a project across categories."
        action={<Button icon={Plus} label="Create a tag" onPress={onCreate} />}
      />
    );
  }
  return (
    <RowGroup>
      {tags.map((tag) => (
        <CatalogRow
          key={tag.id}
          leading={<IconTile icon={TagIcon} />}
          title={tag.name}
          usageCount={countUsage(tag.id)}
          onPress={() => onOpen(tag)}
        />
      ))}
    </RowGroup>
  );
}
