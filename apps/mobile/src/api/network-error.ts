import { ApiError } from '@expense-tracker/domain';

/** No response from the API arrived: the device is offline, the server is down or the request timed out. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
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
