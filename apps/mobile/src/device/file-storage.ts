export type FileRequest = { url: string; headers: Record<string, string>; signal: AbortSignal };

/** Receives the completed share of a transfer, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Receives the byte count of a download so far. A streamed response has no known total. */
export type DownloadListener = (receivedBytes: number) => void;

/**
 * The app's private files, addressed by a relative path. Absolute URIs are never stored, because the app's directory
 * moves with each iOS update.
 */
export type FileStorage = {
  /** Copies a camera or picker file, which the system may purge, to `filePath`. */
  importFile: (sourceUri: string, filePath: string) => Promise<void>;
  /** Deletes the copy that a picker, camera or recorder left in the app's cache. Any other `uri` is left alone. */
  deleteCachedFile: (uri: string) => void;
  /** Returns a URI for display, or null when there is no such file. */
  findFileUri: (filePath: string) => Promise<string | null>;
  /** POSTs the file as the multipart part `file`. Rejects only when no response arrives. */
  uploadFile: (
    filePath: string,
    request: FileRequest,
    onProgress: ProgressListener,
  ) => Promise<{ status: number; body: string }>;
  /** Returns the file's URI. Rejects on an error status, and leaves no partial file. */
  downloadFile: (filePath: string, request: FileRequest, onProgress: DownloadListener) => Promise<string>;
  /** Deletes a directory with its contents. A missing directory is not an error. */
  deleteDirectory: (directoryPath: string) => Promise<void>;
};
