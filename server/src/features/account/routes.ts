import { eq } from "drizzle-orm";
import { z } from "zod";
import { getOnlyRow } from "../../db/database";
import { defineRoute } from "../../http/route";
import { requestCode } from "../auth/codes";
import { codeSchema, newPasswordSchema, passwordSchema } from "../auth/schemas";
import { deleteUser } from "./deletion";
import { profileChangesSchema, profileSchema } from "./schemas";
import { getUser, replacePassword } from "./service";
import { users } from "./tables";

export const accountRoutes = [
  defineRoute({
    operationId: "getProfile",
    method: "get",
    path: "/me",
    access: "driver",
    result: profileSchema,
    handle: ({ db, userId }) => getUser(db, userId),
  }),
  defineRoute({
    operationId: "updateProfile",
    method: "patch",
    path: "/me",
    access: "driver",
    body: profileChangesSchema,
    result: profileSchema,
    handle: async ({ db, userId, body }) =>
      getOnlyRow(await db.update(users).set(body).where(eq(users.id, userId)).returning()),
  }),
  defineRoute({
    operationId: "changePassword",
    method: "put",
    path: "/me/password",
    access: "driver",
    body: z.object({ password: passwordSchema, newPassword: newPasswordSchema }),
    handle: (context) => replacePassword(context, context.body),
  }),
  defineRoute({
    operationId: "requestDeletionCode",
    method: "post",
    path: "/me/deletion-code",
    access: "driver",
    async handle(context) {
      const { email, language } = await getUser(context.db, context.userId);
      await requestCode(context, { email, language, purpose: "account_deletion" });
    },
  }),
  defineRoute({
    operationId: "deleteAccount",
    method: "post",
    path: "/me/deletion",
    access: "driver",
    body: z.union([z.object({ password: passwordSchema }), z.object({ code: codeSchema })]),
    handle: (context) => deleteUser(context, context.body),
  }),
];
