/** The HTTP status of each error code that the API returns. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 401,
  expired_code: 401,
  invalid_passkey: 401,
  unauthorized: 401,
  account_deleted: 401,
  pro_required: 402,
  not_found: 404,
  conflict: 409,
  database_restored: 409,
  too_large: 413,
  unsupported_file: 415,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  not_configured: 501,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export type ApiErrorBody = { code: ApiErrorCode; message: string };

/** Thrown by the API to produce an error response, and by the app's HTTP client on receiving one. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
