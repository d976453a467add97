import { File, Paths } from "expo-file-system";
import { photoFiles } from "./photoFiles";

afterEach(() => jest.restoreAllMocks());

it("lists no files before the first photo is saved", () => {
  expect(photoFiles.listFileNames()).toEqual([]);
});

it("ignores the deletion of a missing file", () => {
  expect(() => photoFiles.deleteFile("missing.jpg")).not.toThrow();
});

it("moves a picked image to the document directory", async () => {
  const pickedFile = new File(Paths.cache, "picked.jpg");
  pickedFile.create();

  await photoFiles.saveFile(pickedFile.uri, "photo.jpg");

  expect(new File(Paths.document, "photos", "photo.jpg").exists).toBe(true);
});

it.each([
  [200, 0.25],
  [-1, 0],
])("with totalBytes=%d, reports 50 sent bytes as a progress of %d", async (totalBytes, expected) => {
  const onProgress = jest.fn();
  jest
    .spyOn(File.prototype, "upload")
    .mockImplementation(async (_url, options) => options.onProgress({ bytesSent: 50, totalBytes }));

  await photoFiles.uploadFile("photo.jpg", { url: "https://api.test/photos/1", onProgress });

  expect(onProgress).toHaveBeenCalledWith(expected);
});
