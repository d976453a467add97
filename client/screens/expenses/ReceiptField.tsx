import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/Button";
import { Field } from "@/components/Field";
import { Photo } from "@/components/Photo";
import { Row, RowGroup } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { Touchable } from "@/components/Touchable";
import { radii } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSyncSnapshot } from "@/hooks/useSyncedRecords";
import type { PhotoSource } from "@/lib/adapters/types";
import type { ExpenseFormValues } from "@/lib/domain/expenseForm";

function AttachedReceipt({ photoId, onRemove }: { photoId: string; onRemove(): void }): ReactElement {
  const { t } = useTranslation("expenses");
  const isOnline = useIsOnline();
  const [isViewing, setIsViewing] = useState(false);
  const fileName = useSyncSnapshot(({ receiptFileNames }) => receiptFileNames[photoId]);
  const photo = fileName ? { id: photoId, fileName } : photoId;
  const label = t("receipt.photo");

  return (
    <>
      <RowGroup>
        <Row
          title={label}
          detail={t(isOnline || fileName ? "receipt.viewHint" : "receipt.offlineHint")}
          leading={
            <Touchable label={t("receipt.view")} onPress={() => setIsViewing(true)}>
              <Photo photo={photo} label={label} style={styles.thumbnail} />
            </Touchable>
          }
          trailing={<IconButton label={t("receipt.remove")} icon="x" variant="tinted" onPress={onRemove} />}
        />
      </RowGroup>
      <Sheet isOpen={isViewing} title={label} onClose={() => setIsViewing(false)}>
        <Photo photo={photo} size="full" label={label} contentFit="contain" style={styles.fullSize} />
      </Sheet>
    </>
  );
}

interface ReceiptFieldProps {
  control: Control<ExpenseFormValues>;
  onPick(source: PhotoSource): void;
}

export function ReceiptField({ control, onPick }: ReceiptFieldProps): ReactElement {
  const { t } = useTranslation(["expenses", "common"]);
  const { value, onChange } = useController({ control, name: "receiptPhotoId" }).field;
  return (
    <Field label={t("receipt.label")} isOptional>
      {value ? (
        <AttachedReceipt photoId={value} onRemove={() => onChange(null)} />
      ) : (
        <RowGroup>
          <Row icon="camera" title={t("common:photos.take")} onPress={() => onPick("camera")} />
          <Row icon="image" title={t("common:photos.choose")} onPress={() => onPick("gallery")} />
        </RowGroup>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: radii.tile },
  fullSize: { width: "100%", aspectRatio: 3 / 4, borderRadius: radii.card },
});
