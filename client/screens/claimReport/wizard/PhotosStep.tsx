import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/Sheet";
import { Inline } from "@/components/Stack";
import { spacing } from "@/constants/theme";
import { useClaimReporting } from "@/hooks/useClaimDrafts";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import type { LocalPhoto, PhotoSource } from "@/lib/adapters/types";
import { listOpenPrompts, MAX_CLAIM_PHOTO_COUNT, type DraftPhoto, type PhotoPrompt } from "@/lib/domain/claimDraft";
import { DraftPhotoTile, PhotoPromptTile } from "./PhotoTiles";
import type { StepProps } from "./stepProps";

export function PhotosStep({ draft, getError }: StepProps): ReactElement {
  const { t } = useTranslation(["claimReport", "common"]);
  const { store, outbox } = useClaimReporting();
  const { pickPhotos, recoverPendingPhotos } = usePhotoPicker();
  const [isPicking, setIsPicking] = useState(false);
  const [photoToRemove, setPhotoToRemove] = useState<DraftPhoto | null>(null);
  const freeCount = MAX_CLAIM_PHOTO_COUNT - draft.photos.length;
  const error = getError("photoMissing", "photoRefused");

  async function addPhotos(localPhotos: LocalPhoto[], prompt: PhotoPrompt): Promise<void> {
    await store.getState().addPhotos(draft.id, localPhotos, prompt);
    void outbox.flush();
  }

  async function pickAndAddPhotos(source: PhotoSource, prompt: PhotoPrompt): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    await store.getState().updateDraft(draft.id, { pendingPhotoPrompt: prompt });
    await addPhotos(await pickPhotos(source, freeCount), prompt);
    setIsPicking(false);
  }

  function removePhoto(): void {
    if (photoToRemove) void store.getState().removePhoto(draft.id, photoToRemove);
    setPhotoToRemove(null);
  }

  const recoverPhotos = useEffectEvent(async () => {
    if (draft.pendingPhotoPrompt) await addPhotos(await recoverPendingPhotos(), draft.pendingPhotoPrompt);
  });
  useEffect(() => void recoverPhotos(), []);

  return (
    <>
      {error && <Banner tone="danger" icon="alert-triangle" message={error} />}
      <Inline isWrapping align="stretch" justify="space-between" style={{ columnGap: 0, rowGap: spacing.md }}>
        {draft.photos.map((photo) => (
          <DraftPhotoTile key={photo.id} photo={photo} onRemove={() => setPhotoToRemove(photo)} />
        ))}
        {listOpenPrompts(draft).map((prompt) => (
          <PhotoPromptTile key={prompt} prompt={prompt} onPress={() => pickAndAddPhotos("camera", prompt)} />
        ))}
      </Inline>
      <Button
        label={t("common:photos.choose")}
        icon="image"
        variant="surface"
        isBusy={isPicking}
        isDisabled={freeCount === 0}
        onPress={() => pickAndAddPhotos("gallery", "other")}
      />
      {freeCount === 0 && (
        <AppText variant="caption" tone="neutral" isCentered>
          {t("photos.limitReached")}
        </AppText>
      )}
      <OfflineBanner message={t("photos.offline")} />
      <ConfirmSheet
        isOpen={photoToRemove !== null}
        title={t("photos.removeTitle")}
        message={t("photos.removeMessage")}
        confirmLabel={t("common:delete")}
        onConfirm={removePhoto}
        onClose={() => setPhotoToRemove(null)}
      />
    </>
  );
}
