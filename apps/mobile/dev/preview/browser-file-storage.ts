import type { DownloadListener, FileStorage } from '../../src/device/file-storage';

function openCache(): Promise<Cache> {
  return caches.open('files');
}

function toCacheUrl(filePath: string): string {
  return `${location.origin}/${filePath.split('/').map(encodeURIComponent).join('/')}`;
}

async function readFile(filePath: string): Promise<Blob | undefined> {
  const response = await caches.match(toCacheUrl(filePath));
  return response?.blob();
}

async function saveResponse(filePath: string, response: Response): Promise<Blob> {
  if (!response.ok) {
    throw new Error(`${response.url} returned status ${response.status}`);
  }
  const blob = await response.blob();
  const cache = await openCache();
  await cache.put(toCacheUrl(filePath), new Response(blob));
  return blob;
}

function observeProgress(response: Response, onProgress: DownloadListener): Response {
  let receivedBytes = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(byteCounter), response);
}

/** Keeps files in the Cache API, so that they survive a reload as files on a phone survive a restart. */
export const browserFileStorage: FileStorage = {
  async importFile(sourceUri, filePath) {
    await saveResponse(filePath, await fetch(sourceUri));
  },

  deleteCachedFile: (uri) => URL.revokeObjectURL(uri),

  async findFileUri(filePath) {
    const blob = await readFile(filePath);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async uploadFile(filePath, { url, headers, signal }, onProgress) {
    const form = new FormData();
    form.append('file', (await readFile(filePath)) ?? new Blob(), filePath.split('/').at(-1));
    // fetch reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onloadend = () => reject(new Error(`No response from ${url}`));
      signal.onabort = () => request.abort();
      request.send(form);
    });
  },

  async downloadFile(filePath, { url, headers, signal }, onProgress) {
    const response = observeProgress(await fetch(url, { headers, signal }), onProgress);
    return URL.createObjectURL(await saveResponse(filePath, response));
  },

  async deleteDirectory(directoryPath) {
    const cache = await openCache();
    const requests = await cache.keys();
    const matches = requests.filter(({ url }) => url.startsWith(`${toCacheUrl(directoryPath)}/`));
    await Promise.all(matches.map((request) => cache.delete(request)));
  },
};
