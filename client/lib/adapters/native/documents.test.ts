import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { documents } from "./documents";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it("returns null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickDocument()).toBeNull();
});

it("reads the size from the file, because a provider can omit it", async () => {
  const file = new File(Paths.cache, "picked.csv");
  file.create();
  file.write("a,b");
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "fuel.csv", uri: file.uri }] });

  expect(await documents.pickDocument()).toMatchObject({ name: "fuel.csv", sizeBytes: 3 });
});

it("replaces an earlier export of the same name", async () => {
  await documents.shareCsvFile("expenses.csv", "first export");

  await documents.shareCsvFile("expenses.csv", "second");

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe("second");
});
