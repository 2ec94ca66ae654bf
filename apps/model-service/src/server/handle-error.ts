import {
  API_ERROR_STATUSES,
  ApiError,
  EXTRACTION_ERROR_STATUS,
  ExtractionError,
  serializeError,
} from '@expense-tracker/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';

type RequestError = Error & { statusCode?: number };

const SPECIFIC_CLIENT_ERROR_CODES = ['unauthorized', 'too_large'] as const;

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
  const specificCode = SPECIFIC_CLIENT_ERROR_CODES.find((code) => API_ERROR_STATUSES[code] === statusCode);
  return new ApiError(specificCode ?? 'invalid_request', error.message);
}
