import { API_ERROR_STATUSES, ApiError } from '@expense-tracker/domain';

function buildResponse(status, body) {
  return { status, text: async () => JSON.stringify(body) };
}

/** A route handler for a server that cannot be reached. */
export function failConnection() {
  throw new TypeError('Network request failed');
}

/** A route handler for a request that stays in flight. */
export function holdRequest() {
  return new Promise(() => {});
}

/** Returns a handler of `POST /sync/push` that rejects every mutation with `error`. */
export function rejectMutations(error) {
  return ({ body }) => ({ results: body.mutations.map(({ id }) => ({ id, status: 'rejected', error })) });
}

/**
 * Returns a `fetch` that calls `routes['GET /path']({ body, query })`. A handler returns the response body, or an
 * `ApiError` for an error response.
 */
export function createFakeFetch(routes) {
  return async (url, { method, body }) => {
    const { pathname, searchParams } = new URL(url);
    const handleRequest = routes[`${method} ${pathname}`] ?? (() => new ApiError('not_found', 'No such route'));
    const result = await handleRequest({
      body: typeof body === 'string' ? JSON.parse(body) : body,
      query: Object.fromEntries(searchParams),
    });
    if (result instanceof ApiError) {
      return buildResponse(API_ERROR_STATUSES[result.code], { code: result.code, message: result.message });
    }
    return buildResponse(result === undefined ? 204 : 200, result);
  };
}
