import type { ReactElement } from "react";
import { formatPhone } from "../format";

export function PhoneLink({ phone }: { phone: string }): ReactElement {
  return <a href={`tel:${phone}`}>{formatPhone(phone)}</a>;
}
