import { type Category, CATEGORY_COLORS, type Tag, type TransactionType } from '@expense-tracker/domain';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { IconButton, Screen, ScreenHeader, SegmentedControl } from '../../ui';
import { RejectionsBanner } from '../rejections/rejections-banner';
import { CategoryList, TagList } from './catalog-lists';
import { CategoryEditor } from './category-editor';
import { TagEditor } from './tag-editor';
import { useEditor } from './use-editor';
import { useUsageCounter } from './use-usage-counter';

type Section = TransactionType | 'tags';

const SECTION_OPTIONS: { value: Section; label: string }[] = [
  { value: 'expense', label: 'Expenses' },
  { value: 'income', label: 'Income' },
  { value: 'tags', label: 'Tags' },
];

export function CategoriesScreen(): ReactNode {
  const [section, setSection] = useState<Section>('expense');
  const countUsage = useUsageCounter();
  const categoryEditor = useEditor<Category>();
  const tagEditor = useEditor<Tag>();

  function openBlankForm(): void {
    const id = randomUUID();
    if (section === 'tags') {
      tagEditor.openForm({ id, name: '' });
    } else {
      categoryEditor.openForm({ id, key: null, name: '', kind: section, color: CATEGORY_COLORS.green, icon: 'tag' });
    }
  }

  const addButton = (
    <IconButton icon={Plus} label={section === 'tags' ? 'New tag' : 'New category'} onPress={openBlankForm} />
  );
  return (
    <Screen header={<ScreenHeader title="Categories & Tags" action={addButton} />}>
      <RejectionsBanner />
      <SegmentedControl label="List" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {section === 'tags' ? (
        <TagList countUsage={countUsage} onOpen={tagEditor.openForm} onCreate={openBlankForm} />
      ) : (
        <CategoryList kind={section} countUsage={countUsage} onOpen={categoryEditor.openForm} />
      )}
      <CategoryEditor editor={categoryEditor} countUsage={countUsage} />
      <TagEditor editor={tagEditor} countUsage={countUsage} />
    </Screen>
  );
}
