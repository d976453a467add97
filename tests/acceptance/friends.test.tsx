import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  createPhone,
  fillField,
  launchApp,
  pressControl,
  resumeApp,
  setTime,
  setUpServer,
  waitForCachedText,
} from "./support/harness";

const server = setUpServer();

type Phone = ReturnType<typeof createPhone>;

async function createPair() {
  const ayu = await server.call("createDriver");
  const budi = await server.call("createDriver", { name: "Budi Santoso" });
  return { ayu, budi, group: await server.call("createFriendGroup", [ayu.id, budi.id]) };
}

async function openFriends(phone: Phone) {
  await launchApp(phone);
  await pressControl("Friends");
}

async function openGroup(phone: Phone) {
  await openFriends(phone);
  await pressControl(/^Puncak trip/);
  await screen.findByLabelText("Share my location");
}

async function requestSharing() {
  fireEvent(screen.getByLabelText("Share my location"), "valueChange", true);
  await pressControl("Start sharing");
}

async function shareFromPhone(phone: Phone) {
  await openGroup(phone);
  await requestSharing();
  await screen.findByTestId("marker");
}

async function advanceMinutes(minutes: number) {
  await setTime(server, new Date(Date.now() + minutes * 60_000));
  resumeApp();
}

describe("sharing", () => {
  it("acceptance check 10: a friend sees the marker, which is removed after the hour", async () => {
    const { ayu, budi } = await createPair();
    await shareFromPhone(createPhone(server, ayu));
    await openGroup(createPhone(server, budi));
    expect(screen.getByTestId("marker")).toHaveAccessibleName(/^Ayu Lestari/);

    await advanceMinutes(61);

    await waitFor(() => expect(screen.queryAllByTestId("marker")).toHaveLength(0));
  });

  it("removes an expired marker while offline", async () => {
    const { ayu, budi, group } = await createPair();
    await server.call("sharePosition", group.id, ayu);
    const phone = createPhone(server, budi);
    await openGroup(phone);
    screen.getByTestId("marker");
    phone.setOnline(false);

    await advanceMinutes(61);

    await waitFor(() => expect(screen.queryAllByTestId("marker")).toHaveLength(0));
  });

  it("stores no friend's position on the phone", async () => {
    const { ayu, budi, group } = await createPair();
    await server.call("sharePosition", group.id, ayu);
    const phone = createPhone(server, budi);
    await openGroup(phone);

    await server.call("createFriendGroup", [budi.id], "Later group");
    await advanceMinutes(1);
    await waitForCachedText(phone, "Later group");

    expect([...phone.storage.entries.values()].join()).not.toContain("106.9936");
  });

  it("continues on Home after a restart, under the indicator", async () => {
    const { ayu, group } = await createPair();
    const phone = createPhone(server, ayu);
    await shareFromPhone(phone);
    phone.location = { position: { lat: -6.4, lng: 106.9, accuracyMeters: 10 } };

    await launchApp(phone);

    expect(await screen.findByText(/^Sharing your location until/)).toBeOnTheScreen();
    await waitFor(async () => expect((await server.call("getMembership", group.id, ayu.id)).lastLat).toBe(-6.4));
  });

  it("stops at once while offline, and tells the server later", async () => {
    const { ayu, group } = await createPair();
    const phone = createPhone(server, ayu);
    await shareFromPhone(phone);
    phone.setOnline(false);

    await pressControl("Stop sharing");
    expect(screen.queryByText(/^Sharing your location until/)).toBeNull();
    await launchApp(phone);
    phone.setOnline(true);

    await waitFor(async () => expect((await server.call("getMembership", group.id, ayu.id)).lastLat).toBeNull());
  });

  it("stays off when location permission is denied", async () => {
    const { ayu, group } = await createPair();
    const phone = createPhone(server, ayu);
    phone.location = { failure: "denied" };
    await openGroup(phone);

    await requestSharing();

    expect(await screen.findByText("Kemudi doesn't have access to your location.")).toBeOnTheScreen();
    expect(await server.call("getMembership", group.id, ayu.id)).toMatchObject({ shareUntil: null });
  });
});

describe("groups", () => {
  it("creates a group and shares its code, with the name as typed", async () => {
    const name = `<script>"Mudik" & 'Co'</script>`;
    const phone = createPhone(server, await server.call("createDriver"));
    await openFriends(phone);

    await pressControl("Create a group");
    await fillField("Group name", name);
    await pressControl("Create");
    await pressControl("Invite");
    await pressControl("Share code");

    expect(phone.sharedTexts).toEqual([expect.stringMatching(new RegExp(`^Join ${name} .* [A-Z0-9]{6}$`))]);
  });

  it("joins with a code in lower case", async () => {
    const { group } = await createPair();
    await openFriends(createPhone(server, await server.call("createDriver")));

    await pressControl("Join with a code");
    await fillField("Invite code", group.inviteCode.toLowerCase());
    await pressControl("Join");

    expect(await screen.findByText("Budi Santoso")).toBeOnTheScreen();
  });

  it("lets the owner remove a member", async () => {
    const { ayu } = await createPair();
    await openGroup(createPhone(server, ayu));

    await pressControl("Group details");
    await pressControl("Remove Budi Santoso");
    await pressControl("Remove");

    expect(await screen.findByText("Members · 1 of 20")).toBeOnTheScreen();
  });

  it("ends sharing when the member leaves", async () => {
    const { budi } = await createPair();
    await shareFromPhone(createPhone(server, budi));

    await pressControl("Group details");
    await pressControl("Leave group");
    await pressControl("Leave");

    expect(await screen.findByText("Travel together")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Stop sharing")).toBeNull();
  });
});
