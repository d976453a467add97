import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { eq } from "drizzle-orm";
import express from "express";
import supertest from "supertest";
import { describe, expect, it, onTestFinished } from "vitest";
import { disableStaffAccount } from "../src/features/staff/service";
import { auditEntries, staffAccounts } from "../src/features/staff/tables";
import { createErrorHandler } from "../src/http/errorHandler";
import { ApiError } from "../src/http/errors";
import { defineRoute } from "../src/http/route";
import { mountRoutes } from "../src/http/router";
import { createDriver, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer({ PUBLIC_URL: "https://kemudi.example.test" });
const password = "correct horse battery";

type Staff = Awaited<ReturnType<typeof createStaff>>;

const signIn = (credentials: object) => server.requestAs().post("/staff/session").send(credentials);
const getSessionStatus = async (staff: Pick<Staff, "headers">) =>
  (await server.requestAs(staff).get("/staff/session")).status;

describe("staff session", () => {
  it("is kept in an HttpOnly, Secure, SameSite=Strict cookie", async () => {
    const { email } = await createStaff(server, { password });

    const response = await signIn({ email, password });

    expect(response.headers["set-cookie"][0].split("; ")).toEqual(
      expect.arrayContaining(["HttpOnly", "Secure", "SameSite=Strict", "Path=/staff"]),
    );
  });

  it("expires after 12 hours", async () => {
    const staff = await createStaff(server);
    server.clock.advanceTime(12 * 3_600_000);

    expect(await getSessionStatus(staff)).toBe(401);
  });

  it("ends on sign-out", async () => {
    const staff = await createStaff(server);

    await server.requestAs(staff).delete("/staff/session");

    expect(await getSessionStatus(staff)).toBe(401);
  });

  it("is not opened by a driver's password", async () => {
    const { email } = await createDriver(server, { password });

    expect((await signIn({ email, password })).body.code).toBe("invalid_credentials");
  });

  it("is not replaced by a driver's token", async () => {
    expect((await server.requestAs(await createDriver(server)).get("/staff/session")).status).toBe(401);
  });

  it("is not opened for a disabled account", async () => {
    const { email } = await createStaff(server, { password });
    await disableStaffAccount(server.getContext(), email);

    expect((await signIn({ email, password })).body.code).toBe("invalid_credentials");
  });
});

describe("audit", () => {
  /** Calls a staff write that renames the caller and then throws `error`, if given. */
  function renameStaff(staff: Staff, error?: ApiError) {
    const route = defineRoute({
      operationId: "renameStaff",
      method: "put",
      path: "/staff/name",
      access: "staff",
      async handle({ db, staffId }) {
        await db.update(staffAccounts).set({ name: "Renamed" }).where(eq(staffAccounts.id, staffId));
        if (error) throw error;
      },
    });
    const app = express();
    mountRoutes(app, [route], server);
    return supertest(app.use(createErrorHandler(server.logger)))
      .put("/staff/name")
      .set(staff.headers);
  }

  async function readOutcome({ id }: Staff) {
    const [{ name }] = await server.db.select().from(staffAccounts).where(eq(staffAccounts.id, id));
    return { name, entries: await server.db.select().from(auditEntries).where(eq(auditEntries.staffId, id)) };
  }

  it("records a write with its author", async () => {
    const staff = await createStaff(server);

    await renameStaff(staff);

    expect(await readOutcome(staff)).toMatchObject({
      name: "Renamed",
      entries: [{ operationId: "renameStaff", path: "/staff/name" }],
    });
  });

  it("keeps neither the write nor an audit row when the handler fails", async () => {
    const staff = await createStaff(server);

    await renameStaff(staff, new ApiError(409, "conflict", "Write refused")).expect(409);

    expect(await readOutcome(staff)).toEqual({ name: staff.name, entries: [] });
  });

  it("rolls the write back when the audit row cannot be stored", async () => {
    const staff = await createStaff(server);
    await server.pool.query("alter table audit_entries add constraint refuse_rows check (false) not valid");
    onTestFinished(async () => void (await server.pool.query("alter table audit_entries drop constraint refuse_rows")));

    await renameStaff(staff).expect(500);

    expect(await readOutcome(staff)).toEqual({ name: staff.name, entries: [] });
  });
});

describe("manageStaff command", () => {
  function runCommand(...commandArguments: string[]) {
    return promisify(execFile)(
      process.execPath,
      ["--import", "tsx", "src/commands/manageStaff.ts", ...commandArguments],
      { env: { ...process.env, DATABASE_URL: server.config.DATABASE_URL } },
    );
  }

  it("creates an account that signs in with the printed password", async () => {
    const email = `officer-${randomUUID()}@example.test`;

    const { stdout } = await runCommand("create", email, "Dewi Anggraini");

    const response = await signIn({ email, password: stdout.trim().split(" ").at(-1) });
    expect(response.body).toMatchObject({ email, name: "Dewi Anggraini" });
  });

  it("ends the sessions of an account that it disables", async () => {
    const staff = await createStaff(server);

    await runCommand("disable", staff.email);

    expect(await getSessionStatus(staff)).toBe(401);
  });

  it("fails with one line for an unknown account", async () => {
    await expect(runCommand("disable", "nobody@example.test")).rejects.toMatchObject({
      code: 1,
      stderr: "No staff account: email=nobody@example.test\n",
    });
  });
});
