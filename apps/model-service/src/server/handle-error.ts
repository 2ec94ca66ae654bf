import {
  API_ERROR_STATUSES,
  ApiError,
  EXTRACTION_ERROR_STATUS,
  ExtractionError,
  serializeError,
} from '@expense-tracker/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';

type RequestError = Error & { statusCode?: number };

/** Responds with `{ code, message }`. Only an unexpected error is logged, and its message is not sent. */
export function handleError(error: RequestError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof ExtractionError) {
    return reply.status(EXTRACTION_ERROR_STATUS).send({ code: error.code, message: error.message });
  }
  const { code, message } = convertToApiError(error);
  if (code === 'internal_error') {
    request.log.error({ error: serializeError(error) }, 'request failed');
  }
  return reply.status(API_ERROR_STATUSES[code]).send({ code, message });
}

function convertToApiError(error: RequestError): ApiError {
  const { statusCode = API_ERROR_STATUSES.internal_error } = error;
  if (error instanceof ApiError) {
    return error;
  }
  if (statusCode >= API_ERROR_STATUSES.internal_error) {
    return new ApiError('internal_error', 'internal server error');
  }
  return new ApiError(statusCode === API_ERROR_STATUSES.too_large ? 'too_large' : 'invalid_request', error.message);
}
