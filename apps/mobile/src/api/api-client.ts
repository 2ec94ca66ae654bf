import { ApiError, type ApiErrorBody } from '@expense-tracker/domain';
import { debounce } from 'es-toolkit';

import type { DeviceSettings } from '../device/device-settings';
import type { DownloadListener, FileRequest, FileStorage, ProgressListener } from '../device/file-storage';
import { NetworkError } from './network-error';

type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'DELETE';
type HttpResponse = { status: number; body: unknown };
type DownloadOptions = { controller?: AbortController; onProgress?: DownloadListener };

/** Each call throws `ApiError` for an error response, and `NetworkError` when none arrives. */
export type ApiClient = {
  requestJson: <Result = undefined>(method: HttpMethod, path: string, body?: object) => Promise<Result>;
  uploadFile: (path: string, filePath: string, onProgress: ProgressListener) => Promise<void>;
  /** Saves the response at `filePath` and returns its URI. It times out only when no more bytes arrive. */
  downloadFile: (path: string, filePath: string, options?: DownloadOptions) => Promise<string>;
  /** Makes the downloads in progress fail, so that they write no file. */
  abortDownloads: () => void;
};

export type ApiConnection = {
  apiUrl: string;
  fetch: (url: string, request: RequestInit) => Promise<Response>;
  fileStorage: FileStorage;
  getDeviceSettings: () => DeviceSettings;
};

export type SessionEndReason = 'unauthorized' | 'account_deleted';

export type ApiCredentials = { getToken: () => string; onSessionEnd: (reason: SessionEndReason) => void };

// Longer than the extraction timeout, because some requests wait for the model service.
const JSON_TIMEOUT_MS = 40_000;
const FILE_TIMEOUT_MS = 180_000;

/** Throws for a body that is not JSON. Such a body comes from a proxy or a captive portal, not from the API. */
function parseResponse(status: number, text: string): HttpResponse {
  return { status, body: status === 204 ? undefined : JSON.parse(text) };
}

export function createApiClient(connection: ApiConnection, credentials?: ApiCredentials): ApiClient {
  const { apiUrl, fetch, fileStorage, getDeviceSettings } = connection;
  const downloadControllers = new Set<AbortController>();

  function buildHeaders(): Record<string, string> {
    const { locale, timeZone } = getDeviceSettings();
    const headers = { 'Accept-Language': locale, 'X-Time-Zone': timeZone };
    return credentials ? { ...headers, Authorization: `Bearer ${credentials.getToken()}` } : headers;
  }

  async function sendRequest<Result>(
    path: string,
    timeoutMs: number,
    transfer: (request: FileRequest, restartTimeout: () => void) => Promise<Result>,
    controller = new AbortController(),
  ): Promise<Result> {
    const restartTimeout = debounce(() => controller.abort(), timeoutMs);
    restartTimeout();
    try {
      return await transfer({ url: apiUrl + path, headers: buildHeaders(), signal: controller.signal }, restartTimeout);
    } catch (error) {
      throw new NetworkError(`No response for path ${path}`, { cause: error });
    } finally {
      restartTimeout.cancel();
    }
  }

  function assertSuccess({ status, body }: HttpResponse): void {
    if (status < 400) {
      return;
    }
    const { code, message } = body as ApiErrorBody;
    if (code === 'unauthorized' || code === 'account_deleted') {
      credentials?.onSessionEnd(code);
    }
    throw new ApiError(code, message);
  }

  return {
    async requestJson<Result>(method: HttpMethod, path: string, body?: object): Promise<Result> {
      const response = await sendRequest(path, JSON_TIMEOUT_MS, async ({ url, headers, signal }) => {
        const content = body && {
          body: JSON.stringify(body),
          headers: { ...headers, 'Content-Type': 'application/json' },
        };
        const fetchResponse = await fetch(url, { method, headers, signal, ...content });
        return parseResponse(fetchResponse.status, await fetchResponse.text());
      });
      assertSuccess(response);
      return response.body as Result;
    },

    async uploadFile(path, filePath, onProgress) {
      const response = await sendRequest(path, FILE_TIMEOUT_MS, async (request) => {
        const { status, body } = await fileStorage.uploadFile(filePath, request, onProgress);
        return parseResponse(status, body);
      });
      assertSuccess(response);
    },

    async downloadFile(path, filePath, { controller = new AbortController(), onProgress } = {}) {
      function receiveFile(request: FileRequest, restartTimeout: () => void): Promise<string> {
        return fileStorage.downloadFile(filePath, request, (receivedBytes) => {
          restartTimeout();
          onProgress?.(receivedBytes);
        });
      }

      downloadControllers.add(controller);
      try {
        return await sendRequest(path, FILE_TIMEOUT_MS, receiveFile, controller);
      } finally {
        downloadControllers.delete(controller);
      }
    },

    abortDownloads: () => downloadControllers.forEach((controller) => controller.abort()),
  };
}
