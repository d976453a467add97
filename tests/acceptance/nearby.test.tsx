import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { buildMapSearchUrl } from "@/lib/domain/mapLinks";
import type { FakePhone } from "./support/FakePhone";
import { createPhone, fillField, launchApp, pressControl, setUpServer, waitForCachedText } from "./support/harness";

const server = setUpServer();

const JAYAPURA = { lat: -2.54, lng: 140.71, accuracyMeters: 10 };

async function createDriverPhone(location?: FakePhone["location"]) {
  const phone = createPhone(server, await server.call("createDriver"));
  phone.location = location ?? phone.location;
  return phone;
}

async function openNearby(...parameters: Parameters<typeof launchApp>) {
  await launchApp(...parameters);
  await pressControl("Nearby");
}

it("acceptance check 5: with location denied, a city search shows gas station markers", async () => {
  await server.call("createPlace", { name: "SPBU Lempuyangan", lat: -7.79, lng: 110.37 });
  await openNearby(await createDriverPhone({ failure: "denied" }));

  await pressControl("Gas station");
  expect(await screen.findByText("Which city are you in?")).toBeOnTheScreen();
  expect(screen.queryAllByTestId("marker")).toEqual([]);
  await fillField("City", "jogja");
  await pressControl("Yogyakarta, DI Yogyakarta");

  expect(await screen.findByTestId("marker")).toHaveAccessibleName("SPBU Lempuyangan");
});

it("remembers the chosen city after a restart", async () => {
  const phone = await createDriverPhone({ failure: "blocked" });
  await openNearby(phone);
  await pressControl("Bandung, Jawa Barat");

  await openNearby(phone);

  expect(await screen.findByLabelText("Bandung. Change city")).toBeOnTheScreen();
});

it("calls a branch from its marker", async () => {
  const { name, phone: branchPhone } = await server.call("createInsurerLocation", {
    name: `<script>"Kemang"</script>`,
  });
  const phone = await createDriverPhone();
  await openNearby(phone);

  await pressControl("Branch");
  await pressControl(name);
  await pressControl("Call");

  expect(phone.openedUrls).toEqual([`tel:${branchPhone}`]);
});

it("passes a seed place to the map app by name and address", async () => {
  const phone = await createDriverPhone();
  await openNearby(phone);

  await pressControl("Hospital");
  await pressControl(/^RSUP Fatmawati, about/);
  await pressControl("Directions");

  expect(decodeURIComponent(phone.openedUrls[0])).toContain("=RSUP Fatmawati, Jl. RS Fatmawati, Jakarta Selatan");
});

it("separates a cluster when it is pressed", async () => {
  await server.call("createPlace", { name: "SPBU Satu", lat: -6.9, lng: 107.6 });
  await server.call("createPlace", { name: "SPBU Dua", lat: -6.9, lng: 107.601 });
  await openNearby(await createDriverPhone({ position: { lat: -6.9, lng: 107.6, accuracyMeters: 10 } }));

  await pressControl("2 places. Zoom in");

  expect(await screen.findByLabelText("SPBU Dua")).toBeOnTheScreen();
});

it("finds other kinds of places by keyword", async () => {
  await openNearby(await createDriverPhone());

  await pressControl("Other");
  await fillField("Name or kind of place", "mall");
  await pressControl("Search");

  expect(await screen.findByText("Lippo Mall Kemang")).toBeOnTheScreen();
});

it("offers the map app when nothing is found", async () => {
  const phone = await createDriverPhone({ position: JAYAPURA });
  await openNearby(phone);
  await screen.findByText("Nothing found here");

  await pressControl("Search in your map app");

  expect(phone.openedUrls).toEqual([buildMapSearchUrl(Platform.OS, "Gas station", JAYAPURA)]);
});

it("shows saved places and a banner offline, after the driver has moved", async () => {
  const phone = await createDriverPhone();
  await openNearby(phone);
  await waitForCachedText(phone, "Shell Mampang");
  phone.setOnline(false);
  phone.location = { position: { lat: -6.249, lng: 106.8215, accuracyMeters: 10 } };

  await openNearby(phone);

  expect(await screen.findByLabelText("Shell Mampang, about 500 m")).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Showing saved places.")).toBeOnTheScreen();
});

it("lists places in a build without a map", async () => {
  await openNearby(await createDriverPhone(), { MapView: null });

  expect(await screen.findByText("Shell Mampang")).toBeOnTheScreen();
  expect(screen.queryByLabelText("List")).toBeNull();
});
