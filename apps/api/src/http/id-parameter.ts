import { idSchema } from '@expense-tracker/domain';
import type { FastifyRequest } from 'fastify';
import { object } from 'yup';

const parametersSchema = object({ id: idSchema.required() });

/** Returns the validated `:id` of the route. */
export function getIdParameter(request: FastifyRequest): string {
  return parametersSchema.validateSync(request.params).id;
}
