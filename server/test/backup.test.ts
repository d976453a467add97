import { execFileSync } from "node:child_process";
import { cp } from "node:fs/promises";
import { expect, it } from "vitest";
import { buildClaimReport, createPolicyholder } from "./fixtures";
import { createDeployment } from "./support/deployment";

it("restores a database dump and the photo directory into a working server", async () => {
  const original = await createDeployment();
  const driver = await createPolicyholder(original);
  const report = await buildClaimReport(original, driver);
  await original.startInstance();
  const { body: receipt } = await original.requestAs(driver).post("/claims").send(report).expect(201);
  const restored = await createDeployment("template0");

  const dump = execFileSync("pg_dump", ["--format=custom", original.config.DATABASE_URL]);
  execFileSync("pg_restore", ["--no-owner", "--exit-on-error", "--dbname", restored.config.DATABASE_URL], {
    input: dump,
  });
  await cp(original.config.PHOTO_DIRECTORY, restored.config.PHOTO_DIRECTORY, { recursive: true });
  await restored.startInstance();

  const request = restored.requestAs(driver);
  expect((await request.get(`/claims/${report.id}`)).body.claimNumber).toBe(receipt.claimNumber);
  expect((await request.get(`/photos/${report.photos[0].id}`)).type).toBe("image/jpeg");
  expect((await request.post("/claims").send(await buildClaimReport(restored, driver))).status).toBe(201);
});
