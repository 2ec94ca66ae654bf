import { object, string } from 'yup';

export const DELETION_CONFIRMATION = 'DELETE';

const CONFIRMATION_MESSAGE = `Type ${DELETION_CONFIRMATION} to confirm`;

export const accountDeletionSchema = object({
  confirmation: string().trim().required(CONFIRMATION_MESSAGE).oneOf([DELETION_CONFIRMATION], CONFIRMATION_MESSAGE),
});
