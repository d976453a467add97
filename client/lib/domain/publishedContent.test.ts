import { listCurrentItems } from "./publishedContent";

const NOW = new Date("2027-01-10T00:00:00Z");

it("hides an item that has expired since it was loaded", () => {
  const items = [
    { id: "expired", expiresAt: "2027-01-10T00:00:00Z" },
    { id: "current", expiresAt: "2027-01-10T00:01:00Z" },
  ];

  expect(listCurrentItems([{ items }], NOW)).toMatchObject([{ id: "current" }]);
});

it("lists an item that moved between pages once", () => {
  const page = { items: [{ id: "a", expiresAt: null }] };

  expect(listCurrentItems([page, page], NOW)).toHaveLength(1);
});
