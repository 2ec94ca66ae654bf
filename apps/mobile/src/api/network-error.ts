import { API_ERROR_STATUSES, ApiError } from '@expense-tracker/domain';

/** No response from the API arrived: the device is offline, the server is down or the request timed out. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** True when the server declined the request deliberately, as opposed to failing or being unreachable. */
export function isRequestRejected(error: unknown): error is ApiError {
  return error instanceof ApiError && (API_ERROR_STATUSES[error.code] < 500 || error.code === 'not_configured');
}

/** Returns the text to show the user for a failed operation. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  return error instanceof NetworkError
    ? "Can't connect. Check your connection and try again."
    : 'Something went wrong. Try again.';
}
