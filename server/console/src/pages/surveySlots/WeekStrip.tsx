import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ChevronLeft, ChevronRight } from "react-feather";
import { api, readData } from "../../api/client";
import { formatDay, getMonday, shiftDate } from "./dates";

const DAYS_PER_WEEK = 7;

interface WeekStripProps {
  date: string;
  locationId: string | undefined;
  onSelect(date: string): void;
}

export function WeekStrip({ date, locationId, onSelect }: WeekStripProps): ReactElement {
  const monday = getMonday(date);
  const { data: days } = useQuery({
    queryKey: ["surveyDays", monday, locationId],
    queryFn: () => readData(api.GET("/staff/survey-days", { params: { query: { date: monday, locationId } } })),
  });

  function renderDay(dayIndex: number): ReactElement {
    const dayDate = shiftDate(monday, dayIndex);
    const totals = days?.[dayIndex];
    return (
      <button
        key={dayDate}
        type="button"
        className="day"
        aria-pressed={dayDate === date}
        onClick={() => onSelect(dayDate)}
      >
        <strong>{formatDay(dayDate)}</strong>
        <small>{totals && (totals.capacity > 0 ? `${totals.booked} of ${totals.capacity} booked` : "No slots")}</small>
      </button>
    );
  }

  return (
    <div className="week-strip" role="group" aria-label="Day">
      <button
        type="button"
        className="icon-button"
        aria-label="Previous week"
        onClick={() => onSelect(shiftDate(date, -DAYS_PER_WEEK))}
      >
        <ChevronLeft size={20} aria-hidden />
      </button>
      {Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => renderDay(dayIndex))}
      <button
        type="button"
        className="icon-button"
        aria-label="Next week"
        onClick={() => onSelect(shiftDate(date, DAYS_PER_WEEK))}
      >
        <ChevronRight size={20} aria-hidden />
      </button>
    </div>
  );
}
