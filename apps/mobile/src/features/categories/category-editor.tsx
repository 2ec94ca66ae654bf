import {
  type Category,
  categorySchema,
  DUPLICATE_NAME_MESSAGE,
  findDuplicateCategory,
  isFallbackCategory,
  MAX_CATEGORY_NAME_LENGTH,
} from '@expense-tracker/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { pickBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FormSheet, playSuccessHaptic, TextField, tryWrite, useFormSheetGuard } from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { ColorPicker, IconPicker } from './appearance-pickers';
import { CategoryDeletionSheet } from './category-deletion-sheet';
import { EditorButtons } from './editor-buttons';
import type { Editor } from './use-editor';
import type { UsageCounter } from './use-usage-counter';

type CategoryFields = Omit<Category, 'id' | 'key'>;
type CategoryFormProps = { category: Category; isNew: boolean; onDone: () => void; onDelete: () => void };
type CategoryEditorProps = { editor: Editor<Category>; countUsage: UsageCounter };

function CategoryForm({ category, isNew, onDone, onDelete }: CategoryFormProps): ReactNode {
  const { syncClient } = useAccount();
  const { categories } = useReplicaView();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { id, key, ...defaultValues } = category;
  const form = useForm<CategoryFields>({ defaultValues, resolver: yupResolver(categorySchema) });
  const { field, fieldState } = useController({ control: form.control, name: 'name' });
  const [color, icon] = useWatch({ control: form.control, name: ['color', 'icon'] });
  useFormSheetGuard(form.formState.isDirty);

  function saveCategory(fields: CategoryFields): void {
    if (findDuplicateCategory(categories, { ...fields, id })) {
      form.setError('name', { message: DUPLICATE_NAME_MESSAGE });
      return;
    }
    const changes = pickBy(fields, (value, name) => value !== category[name]);
    tryWrite(() => {
      syncClient.enqueueMutations(
        isNew
          ? { type: 'createCategory', payload: { ...fields, id } }
          : { type: 'updateCategory', payload: { ...changes, id } },
      );
      playSuccessHaptic();
      onDone();
    });
  }

  return (
    <>
      <TextField
        label="Name"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        maxLength={MAX_CATEGORY_NAME_LENGTH}
        enterKeyHint="done"
      />
      {/* With the pickers, the keyboard would cover Save. */}
      {!isKeyboardVisible && (
        <>
          <ColorPicker
            selectedColor={color}
            onSelect={(value) => form.setValue('color', value, { shouldDirty: true })}
          />
          <IconPicker
            selected={{ color, icon }}
            onSelect={(value) => form.setValue('icon', value, { shouldDirty: true })}
          />
        </>
      )}
      <EditorButtons
        canDelete={!isNew && !isFallbackCategory(category)}
        onDelete={onDelete}
        onSave={() => void form.handleSubmit(saveCategory)()}
      />
    </>
  );
}

export function CategoryEditor({ editor, countUsage }: CategoryEditorProps): ReactNode {
  const { entity: category, formControl, deletionControl, openDeletion } = editor;
  if (!category) {
    return null;
  }
  const isNew = category.name === '';
  return (
    <>
      <FormSheet title={isNew ? `New ${category.kind} category` : 'Edit category'} {...formControl}>
        <CategoryForm
          key={category.id}
          category={category}
          isNew={isNew}
          onDone={formControl.onClose}
          onDelete={openDeletion}
        />
      </FormSheet>
      {!isFallbackCategory(category) && (
        <CategoryDeletionSheet
          key={category.id}
          category={category}
          usageCount={countUsage(category.id)}
          {...deletionControl}
        />
      )}
    </>
  );
}
