import sharp from "sharp";
import { ApiError } from "../../http/errors";

const FULL_EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 400;
const MAX_INPUT_PIXELS = 64_000_000;

// Only these decoders may see an upload. The app converts HEIC before it uploads.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});

export const PHOTO_SIZES = ["full", "thumbnail"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

function encodeJpeg(input: Buffer, edgePixels: number): Promise<Buffer> {
  return sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
    .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Returns upright JPEG images with no metadata. */
export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  try {
    const full = await encodeJpeg(upload, FULL_EDGE_PIXELS);
    return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PIXELS) };
  } catch {
    throw new ApiError(
      415,
      "unsupported_image",
      `Body must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}
