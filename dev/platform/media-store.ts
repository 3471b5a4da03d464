import type { MediaStore } from "@sheaf/core/media";

const CACHE_NAME = "media";

function getCacheKey(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

/** Keeps files in the Cache API and exposes them as `blob:` URLs. */
export function createMediaStore(): MediaStore {
  const objectUrls = new Map<string, string>();

  function getObjectUrl(fileName: string, content: Blob): string {
    const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(content);
    objectUrls.set(fileName, objectUrl);
    return objectUrl;
  }

  return {
    async findFile(fileName) {
      const response = await caches.match(getCacheKey(fileName), {
        cacheName: CACHE_NAME
      });
      return response ? getObjectUrl(fileName, await response.blob()) : null;
    },
    async downloadFile({ url, headers, fileName }) {
      // `fetch` drops the Authorization header on a cross-origin redirect.
      const response = await fetch(url, { headers, cache: "no-store" });
      if (response.status !== 200) {
        throw new Error(
          `Download of ${fileName} returned status ${response.status}.`
        );
      }
      const content = await response.blob();
      const cache = await caches.open(CACHE_NAME);
      await cache.put(getCacheKey(fileName), new Response(content));
      return getObjectUrl(fileName, content);
    },
    async deleteAllFiles() {
      objectUrls.forEach(objectUrl => URL.revokeObjectURL(objectUrl));
      objectUrls.clear();
      await caches.delete(CACHE_NAME);
    }
  };
}
