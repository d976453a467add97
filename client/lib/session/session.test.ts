import { FakeNotifications } from "../../../dev/FakeNotifications";
import { createMemoryStorage } from "../../../tests/support/memoryStorage";
import { PUSH_CURSOR_KEY } from "../adapters/socketPushGateway";
import { createSessionStore, loadSession } from "../stores/session";
import { createAccount } from "./account";
import { showMissedNotifications } from "./missedNotifications";

async function signIn() {
  const adapters = {
    settings: { apiUrl: "https://api.test" },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    notifications: new FakeNotifications(),
    photoFiles: { hasFile: () => false, uploadFile: jest.fn(), listFileNames: () => [], clearDownloadCache: jest.fn() },
    backgroundTasks: { setNotificationFetchEnabled: jest.fn() },
  };
  const sessionStore = await createSessionStore(adapters);
  await sessionStore.getState().startSession({ userId: "user-1", accessToken: "secret" });
  const account = createAccount(adapters, sessionStore, sessionStore.getState().session);
  return { adapters, account, endSession: sessionStore.getState().endSession };
}

it("ignores a keychain session that survived a reinstall", async () => {
  const { adapters } = await signIn();

  adapters.storage.entries.clear();

  expect(await loadSession(adapters)).toBeNull();
});

it("starts signed out when the keychain cannot be read", async () => {
  const { adapters } = await signIn();
  adapters.secureStorage.getItem = () => Promise.reject(new Error("Could not decrypt the value"));

  expect((await createSessionStore(adapters)).getState().session).toBeNull();
});

it.each([
  ["expired", "draft"],
  ["signed_out", "draft"],
  ["account_deleted", null],
])("after a session ends as %s, a stored draft is %s", async (reason, expected) => {
  const { account, endSession } = await signIn();
  await account.storage.setItem("claim", "draft");

  await endSession(reason);

  expect(await account.storage.getItem("claim")).toBe(expected);
});

it("drops a write that arrives after the session ended", async () => {
  const { account, endSession } = await signIn();
  await endSession("account_deleted");

  await account.storage.setItem("queryCache", "private");

  expect(await account.storage.getAllKeys()).toEqual([]);
});

it("does not start the upload of a missing file", async () => {
  const { adapters, account } = await signIn();

  await expect(account.photos.uploadPhoto({ id: "photo-1", fileName: "gone.jpg" })).rejects.toMatchObject({
    code: "photo_file_missing",
  });
  expect(adapters.photoFiles.uploadFile).not.toHaveBeenCalled();
});

it("shows missed alerts from the background, and advances the cursor", async () => {
  const { adapters } = await signIn();
  const batch = {
    notifications: [
      { id: "alert", isSilent: false },
      { id: "refresh", isSilent: true },
    ],
    cursor: "2.0",
  };

  await showMissedNotifications({ ...adapters, fetch: async () => Response.json(batch) });

  expect(adapters.notifications.shown.map(({ id }) => id)).toEqual(["alert"]);
  expect(await adapters.storage.getItem(PUSH_CURSOR_KEY)).toBe("2.0");
});
