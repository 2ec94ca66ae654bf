import {
  DUPLICATE_NAME_MESSAGE,
  findDuplicateName,
  MAX_TAG_NAME_LENGTH,
  type Tag,
  tagSchema,
} from '@expense-tracker/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  ConfirmSheet,
  FormSheet,
  playSuccessHaptic,
  TextField,
  tryWrite,
  useFormatters,
  useFormSheetGuard,
} from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { EditorButtons } from './editor-buttons';
import type { Editor } from './use-editor';
import type { UsageCounter } from './use-usage-counter';

type TagFormProps = { tag: Tag; isNew: boolean; onDone: () => void; onDelete: () => void };
type TagEditorProps = { editor: Editor<Tag>; countUsage: UsageCounter };

function TagForm({ tag, isNew, onDone, onDelete }: TagFormProps): ReactNode {
  const { syncClient } = useAccount();
  const { tags } = useReplicaView();
  const form = useForm({ defaultValues: { name: tag.name }, resolver: yupResolver(tagSchema) });
  const { field, fieldState } = useController({ control: form.control, name: 'name' });
  useFormSheetGuard(fieldState.isDirty);

  function saveTag({ name }: Pick<Tag, 'name'>): void {
    const payload = { id: tag.id, name };
    if (findDuplicateName(tags, payload)) {
      form.setError('name', { message: DUPLICATE_NAME_MESSAGE });
      return;
    }
    tryWrite(() => {
      syncClient.enqueueMutations({ type: isNew ? 'createTag' : 'updateTag', payload });
      playSuccessHaptic();
      onDone();
    });
  }

  const submitForm = (): void => void form.handleSubmit(saveTag)();
  return (
    <>
      <TextField
        label="Name"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        maxLength={MAX_TAG_NAME_LENGTH}
        enterKeyHint="done"
      />
      <EditorButtons canDelete={!isNew} onDelete={onDelete} onSave={submitForm} />
    </>
  );
}

export function TagEditor({ editor, countUsage }: TagEditorProps): ReactNode {
  const { syncClient } = useAccount();
  const { formatCount } = useFormatters();
  const { entity: tag, formControl, deletionControl, openDeletion } = editor;
  if (!tag) {
    return null;
  }

  const isNew = tag.name === '';
  const usageCount = countUsage(tag.id);
  const usageLabel = usageCount === null ? 'its transactions' : formatCount(usageCount, 'transaction');
  const deleteTag = (): void => syncClient.enqueueMutations({ type: 'deleteTag', payload: { id: tag.id } });
  return (
    <>
      <FormSheet title={isNew ? 'New tag' : 'Edit tag'} {...formControl}>
        <TagForm key={tag.id} tag={tag} isNew={isNew} onDone={formControl.onClose} onDelete={openDeletion} />
      </FormSheet>
      <ConfirmSheet
        {...deletionControl}
        title={`Delete “${tag.name}”?`}
        message={
          usageCount === 0
            ? 'No transaction uses it.'
            : `The tag will be removed from ${usageLabel}. No transaction is deleted.`
        }
        confirmLabel="Delete tag"
        onConfirm={() => tryWrite(deleteTag)}
      />
    </>
  );
}
