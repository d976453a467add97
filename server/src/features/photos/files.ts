import { randomUUID } from "node:crypto";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../http/errors";
import { PHOTO_SIZES, type PhotoSize } from "./images";

type FileDependencies = Pick<Dependencies, "config" | "logger">;

/** Relative to `PHOTO_DIRECTORY`. The prefix directory keeps each directory small. */
export function getPhotoFileName(id: string, size: PhotoSize): string {
  return path.join(id.slice(0, 2), `${id}.${size}.jpg`);
}

export async function writePhotoFiles(
  { config, logger }: FileDependencies,
  id: string,
  images: Record<PhotoSize, Buffer>,
): Promise<void> {
  try {
    for (const size of PHOTO_SIZES) {
      const filePath = path.join(config.PHOTO_DIRECTORY, getPhotoFileName(id, size));
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, images[size], { flush: true });
      await rename(temporaryPath, filePath);
    }
  } catch (error) {
    logger.error({ err: error }, "Cannot write to PHOTO_DIRECTORY");
    throw new ApiError(503, "photo_storage_unavailable", `Photo cannot be stored: id=${id}`);
  }
}

export async function deletePhotoFiles({ config }: FileDependencies, id: string): Promise<void> {
  for (const size of PHOTO_SIZES) {
    await rm(path.join(config.PHOTO_DIRECTORY, getPhotoFileName(id, size)), { force: true });
  }
}
