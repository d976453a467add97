import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Photo } from "@/components/Photo";
import { Inline } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { fixedColors, radii, sizes, spacing } from "@/constants/theme";
import { useClaimDraftStore } from "@/hooks/useClaimDrafts";
import { useTheme } from "@/hooks/useTheme";
import type { DraftPhoto, PhotoPrompt } from "@/lib/domain/claimDraft";

const UPLOAD_ICONS = { pending: "clock", uploaded: "check-circle", refused: "alert-triangle" } as const;

export function DraftPhotoTile({ photo, onRemove }: { photo: DraftPhoto; onRemove(): void }): ReactElement {
  const { t } = useTranslation("claimReport");
  const { colors } = useTheme();
  const percent = useClaimDraftStore(({ activeUpload }) =>
    activeUpload?.photoId === photo.id ? Math.round(activeUpload.fraction * 100) : undefined,
  );
  const name = t(`photos.prompts.${photo.prompt}`);
  const status =
    percent === undefined ? t(`photos.uploadStates.${photo.uploadState}`) : t("photos.uploading", { percent });
  const isRefused = photo.uploadState === "refused";

  return (
    <View style={[styles.tile, isRefused && { borderWidth: 3, borderColor: colors.danger }]}>
      <Photo photo={photo} label={`${name}, ${status}`} style={StyleSheet.absoluteFill} />
      <Touchable label={t("photos.remove", { name })} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeDisc}>
          <Icon name="x" size={16} color={fixedColors.white} />
        </View>
      </Touchable>
      <LinearGradient
        aria-hidden
        colors={[fixedColors.clear, fixedColors.scrim, fixedColors.black]}
        style={styles.caption}
      >
        <Inline>
          <AppText variant="smallStrong" color={fixedColors.white} style={styles.name}>
            {isRefused ? status : name}
          </AppText>
          {percent === undefined ? (
            <Icon name={UPLOAD_ICONS[photo.uploadState]} size={16} color={fixedColors.white} />
          ) : (
            <AppText variant="smallStrong" color={fixedColors.white}>
              {percent}%
            </AppText>
          )}
        </Inline>
      </LinearGradient>
    </View>
  );
}

export function PhotoPromptTile({ prompt, onPress }: { prompt: PhotoPrompt; onPress(): void }): ReactElement {
  const { t } = useTranslation("claimReport");
  const { colors } = useTheme();
  const name = t(`photos.prompts.${prompt}`);
  return (
    <Touchable
      label={t("photos.take", { name })}
      onPress={onPress}
      style={[styles.tile, styles.prompt, { borderColor: colors.neutral }]}
    >
      <Icon name="camera" size={26} tone="primary" />
      <AppText variant="bodyStrong" tone="primary" isCentered>
        {name}
      </AppText>
      <AppText variant="caption" tone="neutral" isCentered>
        {t(`photos.hints.${prompt}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: "48.5%",
    minHeight: 156,
    justifyContent: "space-between",
    borderRadius: radii.card,
    overflow: "hidden",
  },
  prompt: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: "dashed",
  },
  removeButton: {
    alignSelf: "flex-end",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  removeDisc: { padding: 6, borderRadius: radii.pill, backgroundColor: fixedColors.scrim },
  caption: { paddingHorizontal: spacing.md, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  name: { flex: 1 },
});
