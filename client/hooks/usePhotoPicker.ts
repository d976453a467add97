import { useTranslation } from "react-i18next";
import type { LocalPhoto, PhotoSource } from "@/lib/adapters/types";
import { useAccount, useAdapters } from "./useServices";
import { useToast } from "./useToast";

interface PhotoPickerActions {
  /** Returns no photo if the driver cancels. A refusal or failure is explained in a toast. */
  pickPhotos(source: PhotoSource, limit: number): Promise<LocalPhoto[]>;
  /** Returns the photos that were taken while Android had ended the app. */
  recoverPendingPhotos(): Promise<LocalPhoto[]>;
}

export function usePhotoPicker(): PhotoPickerActions {
  const { t } = useTranslation();
  const { photoPicker, system } = useAdapters();
  const { photos } = useAccount();
  const showToast = useToast();

  function saveResult(result: string[] | "camera_denied"): Promise<LocalPhoto[]> | LocalPhoto[] {
    if (result !== "camera_denied") return photos.savePhotos(result);
    showToast({
      message: t("photos.cameraDenied"),
      actions: [{ label: t("openSettings"), onPress: system.openSettings }],
    });
    return [];
  }

  function reportFailure(): LocalPhoto[] {
    showToast({ message: t("photos.failed"), isError: true });
    return [];
  }

  return {
    pickPhotos: (source, limit) => photoPicker.pickImages(source, limit).then(saveResult).catch(reportFailure),
    recoverPendingPhotos: () => photoPicker.getPendingImages().then(saveResult).catch(reportFailure),
  };
}
