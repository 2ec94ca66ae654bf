import { type ProfileUpdate, profileUpdateSchema } from '@expense-tracker/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { getErrorMessage } from '../../api/network-error';
import { Button, FormSheet, type SheetControl, TextField, useFormSheetGuard } from '../../ui';
import { saveProfile } from '../account/save-profile';
import { useAccount, useReplicaView } from '../account/use-account';

const businessNameSchema = profileUpdateSchema.pick(['businessName']);

function BusinessNameForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const account = useAccount();
  const { businessName } = useReplicaView().profile;
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(businessNameSchema),
    defaultValues: { businessName },
  });
  const { field, fieldState } = useController({ control, name: 'businessName' });
  useFormSheetGuard(fieldState.isDirty);
  const update = useMutation({
    mutationFn: (values: ProfileUpdate) => saveProfile(account, values),
    onSuccess: onSaved,
  });
  const submitName = handleSubmit((values) => update.mutate(values));

  return (
    <>
      <TextField
        label="Name on your invoices"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitName()}
        error={fieldState.error?.message ?? (update.isError ? getErrorMessage(update.error) : undefined)}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Button label="Save" isLoading={update.isPending} onPress={() => void submitName()} />
    </>
  );
}

export function BusinessNameSheet(control: SheetControl): ReactNode {
  return (
    <FormSheet title="Business name" {...control}>
      <BusinessNameForm onSaved={control.onClose} />
    </FormSheet>
  );
}
