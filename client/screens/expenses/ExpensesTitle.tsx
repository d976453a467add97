import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Row, RowGroup } from "@/components/Row";
import { LargeTitle } from "@/components/ScreenFrame";
import { Sheet } from "@/components/Sheet";
import { Touchable } from "@/components/Touchable";
import { getVehicleName, VehicleSheet } from "@/components/VehicleSheet";
import { radii, sizes, spacing } from "@/constants/theme";
import { useChooseActiveVehicle, type Vehicle } from "@/hooks/queries/vehicles";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTheme } from "@/hooks/useTheme";

function VehicleSwitch({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation("expenses");
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const chooseActiveVehicle = useChooseActiveVehicle();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t("switchVehicle", { vehicle: getVehicleName(vehicle) })}
        onPress={() => setIsOpen(true)}
        style={[styles.vehicle, hasLargeText ? styles.wide : styles.narrow, { backgroundColor: colors.surface }]}
      >
        <AppText variant="smallStrong" numberOfLines={1} style={styles.shrinking}>
          {vehicle.model}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <VehicleSheet
        isOpen={isOpen}
        selectedId={vehicle.id}
        onSelect={chooseActiveVehicle}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function TransferMenu(): ReactElement {
  const { t } = useTranslation("expenses");
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(name: "ExpenseImport" | "ExpenseExport"): void {
    setIsOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <IconButton
        label={t("transfer.title")}
        icon="more-horizontal"
        variant="surface"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("transfer.title")} onClose={() => setIsOpen(false)}>
        <RowGroup>
          <Row
            icon="download"
            title={t("transfer.import")}
            detail={t("transfer.importDetail")}
            onPress={() => openScreen("ExpenseImport")}
          />
          <Row
            icon="share"
            tone="success"
            title={t("transfer.export")}
            detail={t("transfer.exportDetail")}
            onPress={() => openScreen("ExpenseExport")}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}

export function ExpensesTitle({ vehicle }: { vehicle: Vehicle | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <LargeTitle title={t("tabs.expenses")}>
      {vehicle && (
        <>
          <VehicleSwitch vehicle={vehicle} />
          <TransferMenu />
        </>
      )}
    </LargeTitle>
  );
}

const styles = StyleSheet.create({
  vehicle: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
  narrow: { maxWidth: "36%" },
  // Wraps under the title, and leaves room for the menu.
  wide: { flexGrow: 1, flexBasis: "70%", justifyContent: "space-between" },
  shrinking: { flexShrink: 1 },
});
