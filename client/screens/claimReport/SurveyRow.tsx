import type { ReactElement } from "react";
import { Row, type RowProps } from "@/components/Row";
import { useFormat } from "@/hooks/useFormat";
import type { SurveyChoice } from "@/lib/domain/claimDraft";

type SurveyRowProps = Pick<RowProps, "trailing" | "onPress"> & { survey: Pick<SurveyChoice, "start" | "location"> };

export function SurveyRow({ survey: { start, location }, ...rowProps }: SurveyRowProps): ReactElement {
  const { formatDateTime } = useFormat();
  return (
    <Row
      icon="calendar"
      title={formatDateTime(start, "weekday", location.timeZone)}
      detail={`${location.name} · ${location.address}`}
      {...rowProps}
    />
  );
}
