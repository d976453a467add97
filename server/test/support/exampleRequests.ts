import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import * as fixtures from "../fixtures";
import { fillPath, resolveSchema, type JsonSchema, type Operation } from "./operations";
import type { TestServer } from "./testServer";

const IMAGE_BYTES = readFileSync(new URL("../../../assets/notification-icon.png", import.meta.url));

/** A driver with one record of every kind, and the values that requests about them need. */
export async function createOwnerRecords(server: TestServer) {
  const owner = await fixtures.createPolicyholder(server);
  const staff = await fixtures.createStaff(server);
  const friend = await fixtures.createDriver(server);
  const userId = owner.id;
  const vehicleId = owner.vehicle.id;
  const slot = await fixtures.createSurveySlot(server);
  const claim = await fixtures.createClaim(server, { userId, policyId: owner.policy.id });
  const group = await fixtures.createFriendGroup(server, [userId, friend.id]);
  const message = await fixtures.createContentItem(server);
  const { rows } = await server.pool.query(
    "insert into feedback (user_id, subject, text, created_at) values ($1, 'Subject', 'Text', now()) returning id",
    [userId],
  );

  const privateIds = {
    vehicles: vehicleId,
    policies: owner.policy.id,
    periods: owner.policy.period.id,
    claims: claim.id,
    documents: (await fixtures.createClaimDocument(server, { claimId: claim.id, staffId: staff.id })).id,
    photos: await fixtures.createPhoto(server, userId),
    quotes: (await fixtures.createQuote(server, { userId, vehicleId, premiumOffer: 4_000_000 })).id,
    "roadside-requests": (await fixtures.createRoadsideRequest(server, owner)).id,
    groups: group.id,
    members: friend.id,
    feedback: rows[0].id,
    expenses: (await fixtures.createExpense(server, { userId, vehicleId })).id,
    reminders: (await fixtures.createReminder(server, { userId })).id,
  };
  const sharedIds = {
    inbox: message.id,
    content: message.id,
    articles: (await fixtures.createContentItem(server, { kind: "news" })).id,
    locations: slot.locationId,
    "survey-slots": slot.id,
  };
  const valuesByName = {
    vehicleId,
    policyId: owner.policy.id,
    photoId: privateIds.photos,
    photos: [{ id: privateIds.photos, prompt: "other" }],
    surveySlotId: slot.id,
    locationId: slot.locationId,
    lastMessageId: await fixtures.createClaimMessage(server, { claimId: claim.id, staffId: staff.id }),
    shareUntil: (await fixtures.sharePosition(server, group.id, owner)).toISOString(),
    incidentAt: (await fixtures.buildClaimReport(server, owner)).incidentAt,
    plate: "B 9876 XYZ",
    phone: "081234567890",
    callbackPhone: "081234567890",
    year: 2020,
    code: "123456",
    times: ["09:00"],
    sumInsured: 150_000_000,
  };
  return { owner, staff, privateIds, pathIds: { ...privateIds, ...sharedIds }, valuesByName };
}

export type OwnerRecords = Awaited<ReturnType<typeof createOwnerRecords>>;

/** Builds a value with the required properties of `schema`. `variantIndex` chooses among a union's members. */
function buildExample(unresolvedSchema: JsonSchema, valuesByName: object, variantIndex: number) {
  const schema = resolveSchema(unresolvedSchema);
  const buildChild = (child: JsonSchema) => buildExample(child, valuesByName, variantIndex);
  const variants = schema.oneOf ?? schema.anyOf;
  if (variants) return buildChild(variants[variantIndex % variants.length]);
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map(buildChild));
  if (schema.enum) return schema.enum[variantIndex % schema.enum.length];

  switch ([schema.type].flat()[0]) {
    case "object":
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [name, valuesByName[name] ?? buildChild(schema.properties[name])]),
      );
    case "array":
      return [buildChild(schema.items)];
    case "integer":
    case "number":
      return Math.max(schema.minimum ?? 1, 1);
    case "boolean":
      return true;
    default: {
      const now = new Date().toISOString();
      const textByFormat = {
        uuid: randomUUID(),
        email: "someone@example.test",
        date: now.slice(0, 10),
        "date-time": now,
      };
      return textByFormat[schema.format] ?? "Example text";
    }
  }
}

export interface ExampleRequest {
  path: string;
  query: object;
  body: unknown;
}

/** A well-formed request about the owner's records. */
export function buildExampleRequest(operation: Operation, records: OwnerRecords, variantIndex = 0): ExampleRequest {
  const { path, querySchema, bodySchema, bodyType } = operation;
  return {
    path: fillPath(path, records.pathIds),
    query: buildExample(querySchema, records.valuesByName, variantIndex),
    body: bodySchema ? buildExample(bodySchema, records.valuesByName, variantIndex) : bodyType && IMAGE_BYTES,
  };
}

export function sendRequest(
  server: TestServer,
  principal: { headers: Record<string, string> } | undefined,
  { method, bodyType }: Operation,
  { path, query, body }: ExampleRequest,
) {
  const request = server.requestAs(principal)[method](path).query(query);
  return bodyType ? request.type(bodyType).send(Buffer.isBuffer(body) ? body : JSON.stringify(body)) : request;
}
