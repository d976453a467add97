import { screen, waitFor } from "@testing-library/react-native";
import type { RemoteServer } from "../../support/remoteServer";
import type { FakePhone } from "./FakePhone";
import { fillField, pressControl } from "./harness";

export const NOT_SENT_TEXT = "Saved on this phone, not sent yet";
export const CLAIM_NUMBER_PATTERN = /CLM-\d{4}-\d{6}/;

/** A slot at a new location, and a position that has this location as its nearest. */
export async function createNearbySlot(server: RemoteServer, phone: FakePhone, values: object = {}) {
  const position = { lat: -6 - Math.random(), lng: 106 + Math.random() };
  phone.location = { position: { ...position, accuracyMeters: 10 } };
  const location = await server.call("createInsurerLocation", position);
  return server.call("createSurveySlot", { locationId: location.id, ...values });
}

/** From Home to step 2, with the time and position filled in. */
export async function startReportAtScene() {
  await pressControl("Claim");
  await pressControl("It just happened");
  await pressControl("I'm safe, start the report");
  await pressControl(/^B 1234 KMD, KMD-/);
  await pressControl("Continue");
}

export async function describeIncident(type = "Collision", description = "Hit from behind at a red light.") {
  await pressControl(type);
  await fillField("Description", description);
  await pressControl("Continue");
}

export async function addTwoPhotos() {
  await pressControl(/^Take photo: Whole car/);
  await pressControl("Choose from gallery");
  await waitFor(() => expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(2));
}

/** From Home to step 4. */
export async function fillReportUntilSurvey(type?: string, description?: string) {
  await startReportAtScene();
  await describeIncident(type, description);
  await addTwoPhotos();
  await pressControl("Continue");
}

export async function chooseSlot() {
  await pressControl(/^10:00 WIB/);
  await pressControl("Continue");
}

export async function submitWithoutSlot() {
  await pressControl("Book later");
  await pressControl("Submit claim");
}

/** Waits until the phone has no photo file left, which happens only after the server's receipt. */
export function waitForEmptyOutbox(phone: FakePhone) {
  return waitFor(() => expect(phone.photoFileNames.size).toBe(0));
}
