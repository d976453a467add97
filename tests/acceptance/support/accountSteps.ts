import { screen } from "@testing-library/react-native";
import type { RemoteServer } from "../../support/remoteServer";
import { createPhone, launchApp, pressControl } from "./harness";

export const MARKUP = `<script>alert("it's")</script>`;

/** Launches the app as `driver`, opens a row of the More tab, and returns the phone. */
export async function openFromMore(
  server: RemoteServer,
  driver: { id: string; accessToken: string },
  rowLabel: RegExp,
) {
  const phone = createPhone(server, driver);
  await launchApp(phone);
  await screen.findByText("Ayu");
  await pressControl(/^More/);
  await pressControl(rowLabel);
  return phone;
}
