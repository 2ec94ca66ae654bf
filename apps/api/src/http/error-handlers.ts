import {
  API_ERROR_STATUSES,
  ApiError,
  type ApiErrorBody,
  BYTES_PER_MEGABYTE,
  MAX_MESSAGE_LENGTH,
} from '@expense-tracker/domain';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      'too_large',
      `A request can be at most ${request.routeOptions.bodyLimit / BYTES_PER_MEGABYTE} MB`,
    );
  }
  if (error instanceof ValidationError && error.params?.max === MAX_MESSAGE_LENGTH) {
    return new ApiError('too_large', error.message);
  }
  const isClientError = error.statusCode !== undefined && error.statusCode < 500;
  if (isClientError || error instanceof ValidationError) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Something went wrong on our side. Try again.');
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { code, message } = toApiError(error, request);
    const status = API_ERROR_STATUSES[code];
    if (status >= 500) {
      request.log.error(error, 'Request failed');
    }
    return reply
      .status(status)
      .type('application/json')
      .send({ code, message } satisfies ApiErrorBody);
  });

  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route');
  });
}
