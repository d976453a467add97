import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { PhotoFiles } from "../types";

// The container's path changes when iOS updates the app, so records store only the file name.
const getDirectory = (): Directory => new Directory(Paths.document, "photos");
const getFile = (fileName: string): File => new File(getDirectory(), fileName);

export const photoFiles: PhotoFiles = {
  async saveFile(temporaryUri, fileName) {
    getDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getFile(fileName));
  },
  getUri: (fileName) => getFile(fileName).uri,
  hasFile: (fileName) => getFile(fileName).exists,
  listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
  uploadFile: (fileName, { url, headers, signal, onProgress }) =>
    getFile(fileName).upload(url, {
      httpMethod: "PUT",
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  async clearDownloadCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
