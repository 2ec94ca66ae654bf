/** An error status from a service that the API calls. */
export class UpstreamError extends Error {
  override readonly name = 'UpstreamError';
  /** The HTTP status. Logs keep an error's `code` but not its message. */
  readonly code: number;

  constructor(response: Response) {
    super(`${response.url} returned status ${response.status}`);
    this.code = response.status;
  }
}
