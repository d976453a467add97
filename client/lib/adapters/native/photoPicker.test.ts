import * as ImagePicker from "expo-image-picker";
import { photoPicker } from "./photoPicker";

const mockResize = jest.fn();

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: mockResize,
      release() {},
      renderAsync: async () => ({ release() {}, saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }) }),
    }),
  },
}));

function pickFromGallery(asset) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [asset] });
  return photoPicker.pickImages("gallery", 3);
}

afterEach(() => jest.clearAllMocks());

it("converts HEIC to JPEG", async () => {
  expect(await pickFromGallery({ uri: "photo.heic", width: 800, height: 600 })).toEqual(["photo.heic.jpeg"]);
});

it.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [800, 600, []],
])("limits the longer edge of %i by %i px without enlarging", async (width, height, expectedCalls) => {
  await pickFromGallery({ uri: "photo.jpg", width, height });

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

it("does not open the gallery with a limit of 0, which means unlimited", async () => {
  await photoPicker.pickImages("gallery", 0);

  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

it("reports a refused camera permission", async () => {
  expect(await photoPicker.pickImages("camera", 1)).toBe("camera_denied");
});

it("recovers the photo that was taken while Android had ended the app", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: "pending", width: 800, height: 600 }] });

  expect(await photoPicker.getPendingImages()).toEqual(["pending.jpeg"]);
});
