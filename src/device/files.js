import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/**
 * A file that awaits upload. It holds no URI, because iOS moves the document directory when the
 * app is updated.
 *
 * @typedef {{ userId: string, name: string, type: string }} StoredFile
 */

function getUserDirectory(userId) {
  return new Directory(Paths.document, 'uploads', userId);
}

function locateFile({ userId, name }) {
  return new File(getUserDirectory(userId), name);
}

function getMediaCacheDirectory() {
  return new Directory(Paths.cache, 'media');
}

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

export const files = {
  /** Moves a temporary file to permanent storage and resolves to its StoredFile. */
  async storeFile({ userId, uri, type }) {
    const source = new File(uri);
    const storedFile = { userId, name: `${randomUUID()}${source.extension}`, type };
    getUserDirectory(userId).create({ intermediates: true, idempotent: true });
    await source.move(locateFile(storedFile));
    return storedFile;
  },

  getFileUri: async (storedFile) => locateFile(storedFile).uri,

  /** Resolves to the value to append to a FormData. */
  async createUploadPart(storedFile) {
    return { uri: locateFile(storedFile).uri, name: storedFile.name, type: storedFile.type };
  },

  deleteFile: async (storedFile) => deleteIfPresent(locateFile(storedFile)),

  deleteFiles: async (userId) => deleteIfPresent(getUserDirectory(userId)),

  /** Writes `content`, an ArrayBuffer or a ReadableStream, to the cache and resolves to its URI. */
  async writeCacheFile({ name, content }) {
    const file = new File(getMediaCacheDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    if (content instanceof ReadableStream) await content.pipeTo(file.writableStream());
    else file.write(new Uint8Array(content));
    return file.uri;
  },

  async clearMediaCache() {
    deleteIfPresent(getMediaCacheDirectory());
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
