import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Photo } from "@/components/Photo";
import { ProgressSegments } from "@/components/ProgressSegments";
import { Sheet } from "@/components/Sheet";
import { radii } from "@/constants/theme";
import { useSubmitClaimDocument, type ClaimDocument } from "@/hooks/queries/claims";
import { useErrorText } from "@/hooks/useErrorText";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useAccount } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import type { LocalPhoto, PhotoSource } from "@/lib/adapters/types";
import { playSuccessHaptic } from "@/lib/haptics";

interface DocumentSheetProps {
  claimId: string;
  document: ClaimDocument;
  name: string;
  onClose(): void;
}

/** Holds the photo that the driver has picked. Its file is deleted once it is replaced or the sheet closes. */
function usePickedPhoto() {
  const { photos } = useAccount();
  const { pickPhotos, recoverPendingPhotos } = usePhotoPicker();
  const [photo, setPhoto] = useState<LocalPhoto | undefined>();
  const recoverPhotos = useEffectEvent(recoverPendingPhotos);

  useEffect(() => {
    void recoverPhotos().then(([recoveredPhoto]) => recoveredPhoto && setPhoto(recoveredPhoto));
  }, []);
  useEffect(() => () => photo && photos.deletePhoto(photo), [photos, photo]);

  return {
    photo,
    pickPhoto: async (source: PhotoSource) => setPhoto((await pickPhotos(source, 1))[0]),
    discardPhoto: () => setPhoto(undefined),
  };
}

export function DocumentSheet({ claimId, document, name, onClose }: DocumentSheetProps): ReactElement {
  const { t } = useTranslation(["claims", "common"]);
  const getErrorText = useErrorText();
  const showToast = useToast();
  const { photo, pickPhoto, discardPhoto } = usePickedPhoto();
  const submission = useSubmitClaimDocument(claimId, document.id);
  const [uploadFraction, setUploadFraction] = useState(0);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const shownPhoto = photo ?? document.photoId;
  const isReplaceable = document.status !== "accepted";

  function sendPhoto(pickedPhoto: LocalPhoto): void {
    setUploadFraction(0);
    submission.mutate({ photo: pickedPhoto, onProgress: setUploadFraction }, { onSuccess: confirmSubmission });
  }

  function confirmSubmission(): void {
    playSuccessHaptic();
    showToast({ message: t("documents.sent") });
    onClose();
  }

  function chooseAnotherPhoto(): void {
    submission.reset();
    discardPhoto();
  }

  // The question replaces the sheet's content, since iOS cannot dismiss two stacked modals at once.
  if (isConfirmingDiscard) {
    const keepPhoto = (): void => setIsConfirmingDiscard(false);
    return (
      <Sheet isOpen title={t("documents.discardTitle")} message={t("documents.discardMessage")} onClose={keepPhoto}>
        <Button label={t("common:discard.confirm")} variant="danger" onPress={onClose} />
        <Button label={t("documents.keepPhoto")} variant="surface" onPress={keepPhoto} />
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen
      title={name}
      message={isReplaceable && !photo ? t("documents.guidance") : undefined}
      onClose={photo ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {!photo && document.retakeReason && (
        <Banner tone="warning" icon="rotate-ccw" message={t("documents.retake", { reason: document.retakeReason })} />
      )}
      {shownPhoto && <Photo photo={shownPhoto} size="full" contentFit="contain" label={name} style={styles.photo} />}
      {submission.isPending && (
        <ProgressSegments label={t("documents.uploadProgress")} segmentCount={1} progress={uploadFraction} />
      )}
      {submission.error && <Banner tone="danger" icon="alert-circle" message={getErrorText(submission.error)} />}
      {photo && (
        <>
          <Button
            label={t("documents.send")}
            icon="send"
            isBusy={submission.isPending}
            onPress={() => sendPhoto(photo)}
          />
          <Button
            label={t("documents.chooseAnother")}
            variant="surface"
            isDisabled={submission.isPending}
            onPress={chooseAnotherPhoto}
          />
        </>
      )}
      {!photo && isReplaceable && (
        <>
          <Button label={t("common:photos.take")} icon="camera" onPress={() => pickPhoto("camera")} />
          <Button
            label={t("common:photos.choose")}
            icon="image"
            variant="surface"
            onPress={() => pickPhoto("gallery")}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: "100%", aspectRatio: 4 / 3, borderRadius: radii.card } });
