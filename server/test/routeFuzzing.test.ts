import fc from "fast-check";
import { expect, it } from "vitest";
import { rateLimits } from "../src/features/rateLimits/tables";
import { buildExampleRequest, createOwnerRecords, sendRequest } from "./support/exampleRequests";
import { operations, resolveSchema, type JsonSchema } from "./support/operations";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

const SEED = 20270110;
const RUN_COUNT = 60;

const invalidValue = fc.oneof(
  fc.constantFrom(null, true, "", " ", [], {}, [[]], [null], { length: 1 }),
  fc.constantFrom("\0", "a\0b", "\ud800", "%", "\\", "'; --", "<script>", "x".repeat(5000)),
  fc.constantFrom(-1, 0, 0.001, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308, 5e-324, "1e999", "NaN"),
  fc.constantFrom("0000-00-00", "0000-01-01", "2027-02-30", "9999-12-31", "2199-12-31", "9999-12-31T23:59:59-23:59"),
  fc.constantFrom(
    "00000000-0000-0000-0000-000000000000",
    "3b241101-e2bb-4255-8caf-4136c566a962",
    "3b241101-e2bb-4255-8caf-4136c566a962\0",
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

function listPropertyNames(unresolvedSchema: JsonSchema = {}): string[] {
  const { properties = {}, oneOf = [], anyOf = [], allOf = [] } = resolveSchema(unresolvedSchema);
  return [...Object.keys(properties), ...[...oneOf, ...anyOf, ...allOf].flatMap((member) => listPropertyNames(member))];
}

/** Replaces the property `name`, or if `depth` allows, a value nested in it. */
function replaceValue(container, name, depth, value) {
  const childNames = typeof container[name] === "object" ? Object.keys(container[name] ?? {}) : [];
  const child =
    depth > 0 && childNames.length > 0
      ? replaceValue(container[name], childNames[depth % childNames.length], depth - 1, value)
      : value;
  return Object.assign(Array.isArray(container) ? [...container] : { ...container }, { [name]: child });
}

const convertToText = (value: unknown) => (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed();

/** Each function puts an invalid value in one position of a well-formed request. */
function listCorruptions(operation) {
  return [
    ...listPropertyNames(operation.querySchema).map((name) => (request, value) => ({
      ...request,
      query: { ...request.query, [name]: convertToText(value) },
    })),
    ...listPropertyNames(operation.bodySchema).map((name) => (request, value, depth) => ({
      ...request,
      body: replaceValue(request.body, name, depth, value),
    })),
    operation.bodyType && ((request, value) => ({ ...request, body: value })),
    (request, value) => ({
      ...request,
      path: request.path.replace(/[0-9a-f-]{36}/, () => encodeURIComponent(convertToText(value))),
    }),
  ].filter(Boolean);
}

async function createPrincipal({ access }) {
  const records = await createOwnerRecords(server);
  return { records, principal: { driver: records.owner, staff: records.staff }[access] };
}

it.each(operations)("answers invalid input to $method $path without a server error", async (operation) => {
  const { records, principal } = await createPrincipal(operation);
  const corruptions = listCorruptions(operation);

  const property = fc.asyncProperty(
    fc.nat(corruptions.length - 1),
    invalidValue,
    fc.nat(4),
    fc.nat(7),
    async (index, value, depth, variantIndex) => {
      await server.db.delete(rateLimits);
      const request = corruptions[index](buildExampleRequest(operation, records, variantIndex), value, depth);
      const response = await sendRequest(server, principal, operation, request);
      expect(response.status, JSON.stringify(request).slice(0, 500)).toBeLessThan(500);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: Math.min(RUN_COUNT, corruptions.length * 10), endOnFailure: true });
});

it.each(operations.filter(({ bodySchema }) => bodySchema))(
  "refuses an oversized body to $method $path",
  async (operation) => {
    const { records, principal } = await createPrincipal(operation);
    const request = { ...buildExampleRequest(operation, records), body: { text: "x".repeat(3_000_000) } };

    const response = await sendRequest(server, principal, operation, request);

    expect(response.body).toMatchObject({ status: 413, code: "payload_too_large" });
  },
);
