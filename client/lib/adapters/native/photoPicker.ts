import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { PhotoPicker } from "../types";

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

/** The picker has no size option, and iOS can return HEIC, which the server cannot decode. */
async function convertToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return jpeg.uri;
}

// One at a time, because each decoded camera image takes about 50 MB.
async function convertAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> {
  const uris: string[] = [];
  for (const asset of assets) uris.push(await convertToJpeg(asset));
  return uris;
}

export const photoPicker: PhotoPicker = {
  async pickImages(source, limit) {
    // A selectionLimit of 0 means unlimited.
    if (limit < 1) return [];
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return "camera_denied";
    const { assets } =
      source === "camera"
        ? await ImagePicker.launchCameraAsync()
        : await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit });
    return convertAssets(assets?.slice(0, limit) ?? []);
  },
  async getPendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? convertAssets(result.assets ?? []) : [];
  },
};
