import { randomUUID } from "node:crypto";
import { readdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import sharp, { type Sharp } from "sharp";
import { describe, expect, it, onTestFinished } from "vitest";
import { attachPhotos, deleteExpiredPhotosJob } from "../src/features/photos/service";
import { createDriver, createPhoto, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const driver = await createDriver(server);
const HOUR_MS = 3_600_000;

function createImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: "black" } }).jpeg();
}

function uploadPhoto(
  body: Buffer,
  { id = randomUUID(), uploader = driver }: { id?: string; uploader?: typeof driver } = {},
) {
  return server.requestAs(uploader).put(`/photos/${id}`).type("image/jpeg").send(body);
}

const getPhoto = (id: string, size = "full") => server.requestAs(driver).get(`/photos/${id}`).query({ size });

async function uploadAndDownload(image: Sharp, size?: string) {
  const id = randomUUID();
  await uploadPhoto(await image.toBuffer(), { id }).expect(204);
  return sharp((await getPhoto(id, size)).body);
}

describe("processing", () => {
  it("applies the EXIF orientation", async () => {
    const whiteLeftHalf = createImage(20, 20).extend({ left: 20, background: "white" });

    const photo = await uploadAndDownload(whiteLeftHalf.withMetadata({ orientation: 6 }));

    const { data: pixels, info } = await photo.greyscale().raw().toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 20, height: 40 });
    expect(pixels[info.width - 1]).toBeGreaterThan(200);
    expect(pixels[pixels.length - info.width]).toBeLessThan(50);
  });

  it.each([
    { size: "full", width: 1600, height: 1200 },
    { size: "thumbnail", width: 400, height: 300 },
  ])("reduces the $size image to $width px", async ({ size, width, height }) => {
    const photo = await uploadAndDownload(createImage(3200, 2400), size);

    expect(await photo.metadata()).toMatchObject({ width, height });
  });

  it("does not enlarge a small image", async () => {
    expect(await (await uploadAndDownload(createImage())).metadata()).toMatchObject({ width: 40, height: 30 });
  });

  it("removes the GPS tags", async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "6/1 15/1 38/1" } });

    expect((await (await uploadAndDownload(image)).metadata()).exif).toBeUndefined();
  });

  it("converts a PNG to JPEG", async () => {
    expect((await (await uploadAndDownload(createImage().png())).metadata()).format).toBe("jpeg");
  });
});

describe("upload", () => {
  it("refuses an 11 MB file", async () => {
    const response = await uploadPhoto(Buffer.alloc(11 * 1024 * 1024));

    expect(response.body).toMatchObject({ status: 413, code: "payload_too_large" });
  });

  it.each([
    { name: "text that is labeled as JPEG", createBody: async () => Buffer.from("This is not an image.") },
    { name: "an empty body", createBody: async () => Buffer.alloc(0) },
    { name: "a truncated JPEG", createBody: async () => (await createImage(800, 600).toBuffer()).subarray(0, 1000) },
    { name: "an image above 64 megapixels", createBody: () => createImage(8100, 8000).toBuffer() },
  ])("refuses $name", async ({ createBody }) => {
    expect((await uploadPhoto(await createBody())).body).toMatchObject({ status: 415, code: "unsupported_image" });
  });

  it("keeps the first image when an ID is uploaded again", async () => {
    const id = await createPhoto(server, driver.id);

    await uploadPhoto(await createImage(100, 100).toBuffer(), { id }).expect(204);

    expect(await sharp((await getPhoto(id)).body).metadata()).toMatchObject({ width: 40 });
  });

  it("refuses the ID of another user's photo", async () => {
    const id = await createPhoto(server, driver.id);

    const response = await uploadPhoto(await createImage().toBuffer(), { id, uploader: await createDriver(server) });

    expect(response.body).toMatchObject({ status: 409, code: "id_conflict" });
  });
});

describe("unwritable photo directory", () => {
  // A file in place of the prefix directory also blocks root, which ignores permission bits.
  async function blockDirectory(id: string) {
    const directoryPath = path.join(server.config.PHOTO_DIRECTORY, id.slice(0, 2));
    await rm(directoryPath, { recursive: true, force: true });
    await writeFile(directoryPath, "");
    onTestFinished(() => rm(directoryPath, { recursive: true }));
    return directoryPath;
  }

  it("fails the upload with a 503", async () => {
    const id = randomUUID();
    await blockDirectory(id);

    const response = await uploadPhoto(await createImage().toBuffer(), { id });

    expect(response.body).toMatchObject({ status: 503, code: "photo_storage_unavailable" });
  });

  it("stores a retry once the directory is writable", async () => {
    const id = randomUUID();
    const image = await createImage().toBuffer();
    const directoryPath = await blockDirectory(id);
    await uploadPhoto(image, { id }).expect(503);
    await rm(directoryPath);

    await uploadPhoto(image, { id }).expect(204);

    expect((await getPhoto(id)).status).toBe(200);
  });
});

describe("access", () => {
  it("hides a photo from another driver", async () => {
    const id = await createPhoto(server, (await createDriver(server)).id);

    expect((await getPhoto(id)).status).toBe(404);
  });

  it("requires a token", async () => {
    const id = await createPhoto(server, driver.id);

    expect((await server.requestAs().get(`/photos/${id}`)).status).toBe(401);
  });

  it.each([
    { purpose: "claim", expectedStatus: 200 },
    { purpose: "receipt", expectedStatus: 404 },
  ] as const)("answers staff with $expectedStatus for a $purpose photo", async ({ purpose, expectedStatus }) => {
    const id = await createPhoto(server, driver.id);
    await attachPhotos(server.db, { ids: [id], userId: driver.id, purpose });

    expect((await server.requestAs(await createStaff(server)).get(`/staff/photos/${id}`)).status).toBe(expectedStatus);
  });

  it("hides from staff an upload that the driver has not submitted", async () => {
    const id = await createPhoto(server, driver.id);

    expect((await server.requestAs(await createStaff(server)).get(`/staff/photos/${id}`)).status).toBe(404);
  });
});

describe("expiry", () => {
  async function runExpiryAfter(hourCount: number) {
    server.clock.advanceTime(hourCount * HOUR_MS);
    await deleteExpiredPhotosJob.run(server);
  }

  it("deletes an unattached upload and its files after 48 hours", async () => {
    const id = await createPhoto(server, driver.id);

    await runExpiryAfter(48);

    expect((await getPhoto(id)).status).toBe(404);
    expect((await readdir(server.config.PHOTO_DIRECTORY, { recursive: true })).join()).not.toContain(id);
  });

  it("keeps an unattached upload for 47 hours", async () => {
    const id = await createPhoto(server, driver.id);

    await runExpiryAfter(47);

    expect((await getPhoto(id)).status).toBe(200);
  });

  it("keeps an attached photo", async () => {
    const id = await createPhoto(server, driver.id);
    await attachPhotos(server.db, { ids: [id], userId: driver.id, purpose: "claim" });

    await runExpiryAfter(49);

    expect((await getPhoto(id)).status).toBe(200);
  });
});
