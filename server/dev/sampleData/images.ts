import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { attachPhotos, storePhoto } from "../../src/features/photos/service";
import type { PhotoPurpose } from "../../src/features/photos/tables";
import type { Context } from "../../src/http/route";

const SVG_LOADER = { operation: ["VipsForeignLoadSvgBuffer"] };

/** The photo module blocks the SVG decoder for uploads, so it is allowed only while a sample is drawn. */
async function renderSvg(svg: string): Promise<Buffer> {
  sharp.unblock(SVG_LOADER);
  try {
    return await sharp(Buffer.from(svg)).jpeg().toBuffer();
  } finally {
    sharp.block(SVG_LOADER);
  }
}

/** Stores an SVG drawing as an attached photo and returns its ID. Await each call before the next. */
export async function insertSamplePhoto(
  context: Context,
  { svg, userId, purpose }: { svg: string; userId: string | null; purpose: PhotoPurpose },
): Promise<string> {
  const id = randomUUID();
  await storePhoto(context, { id, userId, upload: await renderSvg(svg) });
  await attachPhotos(context.db, { ids: [id], userId, purpose });
  return id;
}
