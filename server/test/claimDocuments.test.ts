import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { notifications } from "../src/features/notifications/tables";
import { deleteExpiredPhotosJob } from "../src/features/photos/service";
import { createClaimDocument, createClaimScenario, createDriver, createPhoto } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

async function arrangeDocument(status: "requested" | "submitted") {
  const { driver, staff, claim } = await createClaimScenario(server, { status: "surveyed" });
  const userId = status === "submitted" ? driver.id : undefined;
  const document = await createClaimDocument(server, { claimId: claim.id, staffId: staff.id, userId });
  const path = `/claims/${claim.id}/documents/${document.id}`;
  return {
    driver,
    staff,
    claim,
    document,
    path,
    getClaim: async () => (await server.requestAs(driver).get(`/claims/${claim.id}`)).body,
    submitPhoto: (photoId: string | null) => server.requestAs(driver).put(path).send({ photoId }),
    reviewPhoto: (review: object) =>
      server
        .requestAs(staff)
        .put(`/staff${path}`)
        .send({ photoId: document.photoId, ...review }),
  };
}

describe("a request", () => {
  it("gives the driver a checklist and the next action", async () => {
    const { driver, staff, claim } = await createClaimScenario(server, { status: "surveyed" });

    await server
      .requestAs(staff)
      .post(`/staff/claims/${claim.id}/documents`)
      .send({ kinds: ["registration", "other"], otherName: "Towing receipt" });

    expect((await server.requestAs(driver).get(`/claims/${claim.id}`)).body).toMatchObject({
      status: "surveyed",
      nextAction: "send_documents",
      documents: [
        { kind: "registration", name: null, status: "requested" },
        { kind: "other", name: "Towing receipt", status: "requested" },
      ],
    });
  });

  it("is pushed with the document's name", async () => {
    const { claim } = await arrangeDocument("requested");

    const pushes = await server.db.select().from(notifications).where(eq(notifications.targetId, claim.id));

    expect(pushes.map(({ body }) => body)).toContain("Please send a photo of: driver's license (SIM).");
  });

  it.each([
    { kinds: ["other"], code: "required" },
    { kinds: ["driver_license"], code: "document_exists" },
  ])("for $kinds is refused with $code", async ({ kinds, code }) => {
    const { staff, claim } = await arrangeDocument("requested");

    const response = await server.requestAs(staff).post(`/staff/claims/${claim.id}/documents`).send({ kinds });

    expect(response.body.code).toBe(code);
  });

  it("can be withdrawn", async () => {
    const { staff, path, getClaim } = await arrangeDocument("requested");

    await server.requestAs(staff).delete(`/staff${path}`);

    expect(await getClaim()).toMatchObject({ documents: [], nextAction: "decide_claim" });
  });
});

describe("an upload", () => {
  it("makes the insurer the next actor", async () => {
    const { driver, getClaim, submitPhoto } = await arrangeDocument("requested");
    const photoId = await createPhoto(server, driver.id);

    await submitPhoto(photoId);

    expect(await getClaim()).toMatchObject({
      nextAction: "review_documents",
      documents: [{ status: "submitted", photoId }],
    });
  });

  it("does not count as a claim photo", async () => {
    const { claim, getClaim } = await arrangeDocument("submitted");

    expect((await getClaim()).photos).toMatchObject([{ id: claim.photoId }]);
  });

  it("is readable by staff and by no other driver", async () => {
    const { staff, document } = await arrangeDocument("submitted");
    const otherDriver = await createDriver(server);

    expect((await server.requestAs(staff).get(`/staff/photos/${document.photoId}`)).status).toBe(200);
    expect((await server.requestAs(otherDriver).get(`/photos/${document.photoId}`)).status).toBe(404);
  });

  it("deletes the photo that it replaces", async () => {
    const { driver, document, submitPhoto } = await arrangeDocument("submitted");

    await submitPhoto(await createPhoto(server, driver.id));
    await deleteExpiredPhotosJob.run(server);

    expect((await server.requestAs(driver).get(`/photos/${document.photoId}`)).status).toBe(404);
  });

  it("can be repeated after the document is accepted", async () => {
    const { document, submitPhoto, reviewPhoto } = await arrangeDocument("submitted");
    await reviewPhoto({ status: "accepted" });

    expect((await submitPhoto(document.photoId)).status).toBe(204);
  });

  it("cannot replace an accepted document", async () => {
    const { driver, submitPhoto, reviewPhoto } = await arrangeDocument("submitted");
    await reviewPhoto({ status: "accepted" });

    const response = await submitPhoto(await createPhoto(server, driver.id));

    expect(response.body).toMatchObject({ status: 409, code: "document_changed" });
  });

  it("is refused for another driver's claim", async () => {
    const { path } = await arrangeDocument("requested");
    const otherDriver = await createDriver(server);
    const photoId = await createPhoto(server, otherDriver.id);

    expect((await server.requestAs(otherDriver).put(path).send({ photoId })).status).toBe(404);
  });

  it("is refused after the claim is rejected", async () => {
    const { driver, staff, claim, submitPhoto } = await arrangeDocument("requested");
    await server
      .requestAs(staff)
      .post(`/staff/claims/${claim.id}/transitions`)
      .send({ version: claim.version, status: "rejected", note: "Not covered" });

    const response = await submitPhoto(await createPhoto(server, driver.id));

    expect(response.body).toMatchObject({ status: 409, code: "documents_closed" });
  });
});

describe("a review", () => {
  it("that accepts the last document returns the claim to its status's next action", async () => {
    const { getClaim, reviewPhoto } = await arrangeDocument("submitted");

    await reviewPhoto({ status: "accepted" });

    expect(await getClaim()).toMatchObject({ nextAction: "decide_claim", documents: [{ status: "accepted" }] });
  });

  it("that asks again shows the driver the reason", async () => {
    const { getClaim, reviewPhoto } = await arrangeDocument("submitted");

    await reviewPhoto({ status: "requested", retakeReason: "The number is blurred" });

    expect(await getClaim()).toMatchObject({
      nextActor: "driver",
      documents: [{ status: "requested", retakeReason: "The number is blurred" }],
    });
  });

  it("is refused when the driver has replaced the photo", async () => {
    const { driver, submitPhoto, reviewPhoto } = await arrangeDocument("submitted");
    await submitPhoto(await createPhoto(server, driver.id));

    const response = await reviewPhoto({ status: "accepted" });

    expect(response.body).toMatchObject({ status: 409, code: "document_changed" });
  });
});
