import { promisify } from "node:util";
import { and, eq, inArray, isNull, or, type SQL } from "drizzle-orm";
import type { Response } from "express";
import { z } from "zod";
import { createNotFoundError } from "../../http/errors";
import { defineRoute, type Context } from "../../http/route";
import { idParamsSchema } from "../../http/schemas";
import { consumeRateLimit, type RateLimit } from "../rateLimits/service";
import { getPhotoFileName } from "./files";
import { PHOTO_SIZES, type PhotoSize } from "./images";
import { storePhoto } from "./service";
import { photos } from "./tables";

const UPLOADS_PER_USER: RateLimit = { name: "photo_upload", maxAttempts: 300, windowSeconds: 3600 };

const uploadDefinition = {
  method: "put",
  params: idParamsSchema,
  binaryBodyType: "image/jpeg",
  bodyLimitBytes: 10 * 1024 * 1024,
} as const;

const downloadDefinition = {
  method: "get",
  params: idParamsSchema,
  query: z.object({ size: z.enum(PHOTO_SIZES).default("full") }),
  fileType: "image/jpeg",
} as const;

async function sendPhoto(
  {
    db,
    config,
    params,
    query,
    response,
  }: Context & { params: { id: string }; query: { size: PhotoSize }; response: Response },
  accessCondition: SQL | undefined,
): Promise<void> {
  const [photo] = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.id, params.id), accessCondition));
  if (!photo) throw createNotFoundError("Photo", params.id);
  const sendFile = promisify<string, object>(response.sendFile.bind(response));
  await sendFile(getPhotoFileName(photo.id, query.size), { root: config.PHOTO_DIRECTORY, cacheControl: false });
}

const uploadPhoto = defineRoute({
  ...uploadDefinition,
  operationId: "uploadPhoto",
  path: "/photos/:id",
  access: "driver",
  async handle(context) {
    const { params, userId, request } = context;
    await consumeRateLimit(context, UPLOADS_PER_USER, userId);
    await storePhoto(context, { id: params.id, userId, upload: request.body });
  },
});

const getPhoto = defineRoute({
  ...downloadDefinition,
  operationId: "getPhoto",
  path: "/photos/:id",
  access: "driver",
  handle: (context) => sendPhoto(context, or(eq(photos.userId, context.userId), eq(photos.purpose, "content"))),
});

const uploadStaffPhoto = defineRoute({
  ...uploadDefinition,
  operationId: "uploadStaffPhoto",
  path: "/staff/photos/:id",
  access: "staff",
  handle: (context) => storePhoto(context, { id: context.params.id, userId: null, upload: context.request.body }),
});

// Staff never see a driver's receipts, or uploads that the driver has not submitted.
const getStaffPhoto = defineRoute({
  ...downloadDefinition,
  operationId: "getStaffPhoto",
  path: "/staff/photos/:id",
  access: "staff",
  handle: (context) =>
    sendPhoto(
      context,
      or(inArray(photos.purpose, ["claim", "document", "content"]), and(isNull(photos.userId), isNull(photos.purpose))),
    ),
});

export const photoRoutes = [uploadPhoto, getPhoto, uploadStaffPhoto, getStaffPhoto];
