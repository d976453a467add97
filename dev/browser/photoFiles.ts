import type { PhotoFiles } from "@/lib/adapters/types";

const CACHE_NAME = "photos";

/** Keeps photos in the browser's Cache Storage, so that drafts survive a reload. */
export function createBrowserPhotoFiles(): PhotoFiles {
  const objectUrls = new Map<string, string>();
  const openingCache = caches.open(CACHE_NAME);

  void openingCache.then(async (cache) => {
    for (const request of await cache.keys()) {
      const blob = await (await cache.match(request))?.blob();
      if (blob) objectUrls.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
    }
  });

  return {
    async saveFile(temporaryUri, fileName) {
      const blob = await (await fetch(temporaryUri)).blob();
      objectUrls.set(fileName, URL.createObjectURL(blob));
      await (await openingCache).put(`/${fileName}`, new Response(blob));
    },
    getUri: (fileName) => objectUrls.get(fileName) ?? "",
    hasFile: (fileName) => objectUrls.has(fileName),
    listFileNames: () => [...objectUrls.keys()],
    deleteFile(fileName) {
      objectUrls.delete(fileName);
      void openingCache.then((cache) => cache.delete(`/${fileName}`));
    },
    async uploadFile(fileName, { url, headers, signal, onProgress }) {
      const body = await (await (await openingCache).match(`/${fileName}`))?.blob();
      const response = await fetch(url, { method: "PUT", headers, signal, body });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
    clearDownloadCache: async () => undefined,
  };
}
