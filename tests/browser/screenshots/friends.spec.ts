import { test } from "../support/screenshotTest";

test("a group with shared positions", async ({ app, page }) => {
  await app.open();
  await app.press("Friends");
  await app.capture("friends");
  await app.press(/^Touring Puncak/);
  await app.capture("friends-map");
  await app.press("Share my location");
  await app.capture("friends-duration");
  await app.press("Start sharing");
  await page.getByText("Just now").first().waitFor();
  await app.capture("friends-sharing");
  await app.press("Group details");
  await app.capture("friends-details");
  await app.press("Leave group");
  await app.capture("friends-leave");
  await app.press("Cancel");
  await app.press("Back");
  await page.context().setOffline(true);
  await app.press("Stop sharing");
  await app.capture("friends-offline");
});

test("friends without content", async ({ app, server }) => {
  await app.open(await server.call("createDriver"));
  await app.press("Friends");
  await app.capture("friends-empty");
  await app.press("Join with a code");
  await app.fill("Invite code", "000000");
  await app.press("Join");
  await app.capture("friends-join-error");
  await app.press("Close");
  await app.press("Create a group");
  await app.fill("Group name", "Komunitas Avanza Jabodetabek Raya 2027");
  await app.press("Create");
  await app.capture("friends-new-group");

  await app.open();
  await app.press("Friends");
  await app.press(/^Mudik Jogja/);
  await app.press("Invite");
  await app.capture("friends-code-expired");
  await app.press("Back");
  await app.press("Back");
  await app.breakRequests("/groups/", "hang");
  await app.press(/^Touring Puncak/);
  await app.capture("friends-loading");
  await app.breakRequests("/groups", "error");
  await app.open();
  await app.press("Friends");
  await app.capture("friends-error");
});

test("a member removed from a group", async ({ app, page, server }) => {
  const [owner, member] = [await server.call("createDriver"), await server.call("createDriver")];
  const group = await server.call("createFriendGroup", [owner.id, member.id]);
  await app.open(member);
  await app.press("Friends");
  await page.getByText("Puncak trip").waitFor();
  await server.requestAs(owner, "DELETE", `/groups/${group.id}/members/${member.id}`);
  await app.press(/^Puncak trip/);
  await app.capture("friends-removed");
});
