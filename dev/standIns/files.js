const CACHE_NAME = 'evenkeel-uploads';

function getCacheKey({ userId, name }) {
  return `/uploads/${userId}/${name}`;
}

async function readBlob(storedFile) {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.match(getCacheKey(storedFile))).blob();
}

/** Keeps files in the browser's Cache Storage, where they survive a reload. */
export const files = {
  async storeFile({ userId, uri, type }) {
    const storedFile = { userId, name: crypto.randomUUID(), type };
    const blob = await (await fetch(uri)).blob();
    await (await caches.open(CACHE_NAME)).put(getCacheKey(storedFile), new Response(blob));
    return storedFile;
  },

  getFileUri: async (storedFile) => URL.createObjectURL(await readBlob(storedFile)),

  async createUploadPart(storedFile) {
    const blob = await readBlob(storedFile);
    return new File([blob], storedFile.name, { type: blob.type });
  },

  deleteFile: async (storedFile) => (await caches.open(CACHE_NAME)).delete(getCacheKey(storedFile)),

  async deleteFiles(userId) {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter((request) => request.url.includes(userId));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },

  async writeCacheFile({ type, content }) {
    const blob = await new Response(content, { headers: { 'Content-Type': type } }).blob();
    return URL.createObjectURL(blob);
  },

  // Object URLs end with the page, so there is nothing to clear.
  async clearMediaCache() {},
};
