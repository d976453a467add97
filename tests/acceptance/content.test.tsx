import { act, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { randomUUID } from "expo-crypto";
import {
  createPhone,
  launchApp,
  pressControl,
  setUpServer,
  waitForCachedText,
  waitForPushSubscription,
} from "./support/harness";

const server = setUpServer();

const MARKUP = `<script>alert("x")</script> & 'quotes'`;

afterEach(() => server.call("deleteContentItems"));

async function launchAsDriver() {
  const phone = createPhone(server, await server.call("createDriver"));
  await launchApp(phone);
  return phone;
}

async function publishMessage() {
  await server.requestAs(await server.call("createStaff"), "POST", "/staff/content", {
    id: randomUUID(),
    kind: "message",
    title: "Offer",
    body: "Details",
    publication: "now",
    imageId: null,
    scheduledAt: null,
    expiresAt: null,
    event: null,
  });
}

it("acceptance check 12: opening a message lowers the unread count, and a deleted message stays gone", async () => {
  await server.call("createContentItem", { title: "Free flood check" });
  await server.call("createContentItem", { title: "Renew early" });
  const phone = await launchAsDriver();

  await pressControl("Inbox, 2 unread messages");
  await pressControl(/^Unread, Free flood check/);
  expect(await screen.findByLabelText("Inbox, 1 unread message", { includeHiddenElements: true })).toBeTruthy();
  await pressControl("Delete message");
  await pressControl("Delete");
  await screen.findByText("Message deleted");
  await act(() => screen.UNSAFE_getByType(FlatList).props.refreshControl.props.onRefresh());

  expect(screen.getByText("Renew early")).toBeOnTheScreen();
  expect(screen.queryByText("Free flood check")).toBeNull();
  await launchApp(phone);
  expect(await screen.findByLabelText("Inbox, 1 unread message")).toBeOnTheScreen();
});

it("updates Home's count when staff publish a message", async () => {
  await waitForPushSubscription(await launchAsDriver());

  await publishMessage();

  expect(await screen.findByLabelText("Inbox, 1 unread message")).toBeOnTheScreen();
});

it("says that a withdrawn message is no longer available", async () => {
  await server.call("createContentItem", { title: "Offer" });
  await launchAsDriver();
  await pressControl(/^Inbox/);
  await screen.findByText("Offer");
  await server.call("deleteContentItems");

  await pressControl(/^Unread, Offer/);

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});

it("shows an event with its city and venue, and its text as typed", async () => {
  await server.call("createEventItem", { title: "Motor Week", body: MARKUP });
  await launchAsDriver();

  await pressControl("News");
  await pressControl("Events");
  await pressControl(/^Motor Week, .*, JIExpo Kemayoran, Jakarta$/);

  expect(await screen.findByText(MARKUP)).toBeOnTheScreen();
});

it("loads the next page of news at the end of the list", async () => {
  for (let index = 0; index < 21; index++) await server.call("createContentItem", { kind: "news" });
  await launchAsDriver();
  await pressControl("News");
  const getList = () => screen.UNSAFE_getByType(FlatList).props;
  await waitFor(() => expect(getList().data.length).toBeGreaterThan(0));

  await act(async () => getList().onEndReached());

  await waitFor(() => expect(getList().data).toHaveLength(21));
});

it("opens a loaded article offline after a restart", async () => {
  await server.call("createContentItem", { kind: "news", title: "Flood tips", body: "Turn around." });
  const phone = await launchAsDriver();
  await pressControl("News");
  await waitForCachedText(phone, "Flood tips");
  phone.setOnline(false);

  await launchApp(phone);
  await pressControl("News");
  await pressControl(/^Flood tips/);

  expect(await screen.findByText(/^Published /)).toBeOnTheScreen();
  expect(screen.getByText("Turn around.")).toBeOnTheScreen();
});

it("shows a notification's title and body in a toast without permission", async () => {
  const phone = await launchAsDriver();
  phone.notifications.permission = "blocked";
  await waitForPushSubscription(phone);

  await publishMessage();

  expect(await screen.findByText("Offer")).toBeOnTheScreen();
  expect(screen.getByText("Details")).toBeOnTheScreen();
});
