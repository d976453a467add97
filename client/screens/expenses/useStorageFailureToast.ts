import { useTranslation } from "react-i18next";
import { useToast } from "@/hooks/useToast";

export function useStorageFailureToast(): () => void {
  const { t } = useTranslation("expenses");
  const showToast = useToast();
  return () => showToast({ message: t("form.storageFailed"), isError: true });
}
