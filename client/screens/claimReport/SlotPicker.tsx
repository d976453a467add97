import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Section } from "@/components/Card";
import { Chip, Selectable } from "@/components/Choices";
import { Icon } from "@/components/Icon";
import { Row, RowGroup } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { Inline } from "@/components/Stack";
import { EmptyState, QueryPlaceholder, Skeleton } from "@/components/States";
import { radii, spacing } from "@/constants/theme";
import { useSurveyAvailability, type SurveyOrigin } from "@/hooks/queries/surveySlots";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";
import type { SurveyChoice } from "@/lib/domain/claimDraft";
import { getZonedDateTime } from "@/lib/domain/incidentTime";

type SurveyLocation = Schemas["SurveyLocation"];

interface ChoiceProps {
  value: SurveyChoice | undefined;
  onChange(choice: SurveyChoice | undefined): void;
}

interface SlotGridProps extends ChoiceProps {
  location: SurveyLocation;
  slots: Schemas["SurveyAvailability"]["slots"];
}

function SlotGrid({ location, slots, value, onChange }: SlotGridProps): ReactElement {
  const { t } = useTranslation("claimReport");
  const { formatDate, formatTime } = useFormat();
  const { colors } = useTheme();
  const getSlotDate = ({ start }: { start: string }): string =>
    getZonedDateTime(new Date(start), location.timeZone).date;
  const [chosenDate, setChosenDate] = useState(value && getSlotDate(value));
  const dates = [...new Set(slots.map(getSlotDate))];
  const shownDate = dates.find((date) => date === chosenDate) ?? dates[0];

  function renderSlot({ id, start, freeSeatCount }: SlotGridProps["slots"][number]): ReactElement {
    const isSelected = id === value?.slotId;
    const time = formatTime(start, location.timeZone);
    const seats = t("booking.freeSeats", { count: freeSeatCount });
    return (
      <Selectable
        key={id}
        label={`${time}, ${seats}`}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? undefined : { slotId: id, start, location })}
        style={[styles.slot, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
      >
        <AppText variant="bodyStrong" color={isSelected ? colors.onPrimary : colors.text} isCentered>
          {time}
        </AppText>
        <AppText variant="caption" color={isSelected ? colors.onPrimary : colors.neutral} isCentered>
          {seats}
        </AppText>
      </Selectable>
    );
  }

  return (
    <Section title={t("booking.dayAndTime")}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.dates}
        contentContainerStyle={styles.dateList}
      >
        {dates.map((date) => (
          <Chip
            key={date}
            label={formatDate(date, "weekday")}
            isSelected={date === shownDate}
            onPress={() => setChosenDate(date)}
          />
        ))}
      </ScrollView>
      <Inline isWrapping align="stretch" role="radiogroup">
        {slots.filter((slot) => getSlotDate(slot) === shownDate).map(renderSlot)}
      </Inline>
    </Section>
  );
}

interface SlotPickerProps extends ChoiceProps {
  origin: SurveyOrigin;
  initialLocationId?: string;
  /** Says what the driver can do while no slot can be shown. */
  unavailableMessage: string;
}

export function SlotPicker({
  origin,
  initialLocationId,
  unavailableMessage,
  value,
  onChange,
}: SlotPickerProps): ReactElement {
  const { t } = useTranslation(["claimReport", "common"]);
  const [locationId, setLocationId] = useState(initialLocationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useSurveyAvailability(origin, locationId);
  const { data, isPaused, isPlaceholderData } = query;

  if (isPaused && (!data || isPlaceholderData)) {
    return <EmptyState icon="wifi-off" tone="warning" title={t("common:offlineTitle")} message={unavailableMessage} />;
  }
  if (!data) return <QueryPlaceholder query={query} skeleton={<Skeleton rowCount={3} />} />;
  const location = data.locations.find(({ id }) => id === (isPlaceholderData ? locationId : data.locationId));
  if (!location) return <EmptyState icon="calendar" title={t("booking.noSlots")} message={unavailableMessage} />;

  function chooseLocation({ id }: SurveyLocation): void {
    setIsSheetOpen(false);
    setLocationId(id);
    if (value && value.location.id !== id) onChange(undefined);
  }

  return (
    <>
      <Section title={t("booking.location")}>
        <RowGroup>
          <Row
            icon="map-pin"
            title={location.name}
            detail={location.address}
            label={`${t("booking.chooseLocation")}: ${location.name}`}
            onPress={data.locations.length > 1 ? () => setIsSheetOpen(true) : undefined}
          />
        </RowGroup>
      </Section>
      {isPlaceholderData ? (
        <Skeleton rowCount={2} />
      ) : (
        <SlotGrid key={location.id} slots={data.slots} {...{ location, value, onChange }} />
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={t("booking.chooseLocation")}
        message={t("booking.nearestFirst")}
        onClose={() => setIsSheetOpen(false)}
      >
        <RowGroup>
          {data.locations.map((option) => (
            <Row
              key={option.id}
              icon="map-pin"
              title={option.name}
              detail={option.address}
              trailing={option.id === location.id && <Icon name="check-circle" tone="primary" />}
              onPress={() => chooseLocation(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  dates: { marginHorizontal: -spacing.lg, marginBottom: spacing.xs, flexGrow: 0 },
  dateList: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  slot: { flexBasis: "40%", flexGrow: 1, maxWidth: "49%", padding: spacing.md, borderRadius: radii.field },
});
