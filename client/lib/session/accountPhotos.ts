import { randomUUID } from "expo-crypto";
import type { Adapters, LocalPhoto } from "@/lib/adapters/types";
import { getAuthorizationHeaders, runRequest, type Credentials } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";

// Measured from the last progress, so that a slow upload continues and a stalled one fails.
const UPLOAD_STALL_TIMEOUT_MS = 60_000;

export interface AccountPhotos {
  /** Moves picked images to permanent storage. */
  savePhotos(temporaryUris: string[]): Promise<LocalPhoto[]>;
  getLocalUri(photo: LocalPhoto): string;
  deletePhoto(photo: LocalPhoto): void;
  /** Safe to repeat. Rejects with an `ApiError`; its code is `photo_file_missing` if the file is gone. */
  uploadPhoto(photo: LocalPhoto, onProgress?: (fraction: number) => void): Promise<void>;
  getRemoteSource(photoId: string, size: "full" | "thumbnail"): { uri: string; headers: Record<string, string> };
}

export function deleteAccountPhotos({ photoFiles }: Pick<Adapters, "photoFiles">, userId: string): void {
  for (const fileName of photoFiles.listFileNames()) {
    if (fileName.startsWith(userId)) photoFiles.deleteFile(fileName);
  }
}

export function createAccountPhotos(
  { photoFiles, settings }: Adapters,
  userId: string,
  credentials: Credentials,
): AccountPhotos {
  const headers = getAuthorizationHeaders(credentials);
  const getPhotoUrl = (photoId: string): string => `${settings.apiUrl}/photos/${photoId}`;

  async function savePhoto(temporaryUri: string): Promise<LocalPhoto> {
    const id = randomUUID();
    const fileName = `${userId}_${id}.jpg`;
    await photoFiles.saveFile(temporaryUri, fileName);
    return { id, fileName };
  }

  return {
    savePhotos: (temporaryUris) => Promise.all(temporaryUris.map(savePhoto)),
    getLocalUri: ({ fileName }) => photoFiles.getUri(fileName),
    deletePhoto: ({ fileName }) => photoFiles.deleteFile(fileName),
    async uploadPhoto({ id, fileName }, onProgress) {
      // Uploading a missing file can crash iOS.
      if (!photoFiles.hasFile(fileName)) throw new ApiError(410, "photo_file_missing");
      await runRequest({ timeoutMs: UPLOAD_STALL_TIMEOUT_MS, credentials }, (signal, restartTimeout) =>
        photoFiles.uploadFile(fileName, {
          url: getPhotoUrl(id),
          headers: { ...headers, "Content-Type": "image/jpeg" },
          signal,
          onProgress(fraction) {
            restartTimeout();
            onProgress?.(fraction);
          },
        }),
      );
    },
    getRemoteSource: (photoId, size) => ({ uri: `${getPhotoUrl(photoId)}?size=${size}`, headers }),
  };
}
