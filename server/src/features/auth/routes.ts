import { eq } from "drizzle-orm";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { emailSchema } from "../../http/schemas";
import { profileInputSchema } from "../account/schemas";
import { LANGUAGES } from "../account/tables";
import { revokeAccessTokens } from "./accessTokens";
import { requestCode } from "./codes";
import { codeSchema, newPasswordSchema, passwordSchema, sessionSchema } from "./schemas";
import { registerUser, resetPasswordByCode, signInByCode, signInByPassword } from "./service";
import { accessTokens, ANONYMOUS_CODE_PURPOSES } from "./tables";

const sessionDefinition = { method: "post", access: "public", result: sessionSchema } as const;

export const authRoutes = [
  defineRoute({
    operationId: "requestCode",
    method: "post",
    path: "/auth/codes",
    access: "public",
    body: z.object({ email: emailSchema, purpose: z.enum(ANONYMOUS_CODE_PURPOSES), language: z.enum(LANGUAGES) }),
    handle: (context) => requestCode(context, context.body),
  }),
  defineRoute({
    ...sessionDefinition,
    operationId: "signInByPassword",
    path: "/auth/sign-in",
    body: z.object({ email: emailSchema, password: passwordSchema }),
    handle: (context) => signInByPassword(context, context.body),
  }),
  defineRoute({
    ...sessionDefinition,
    operationId: "signInByCode",
    path: "/auth/code-sign-in",
    body: z.object({ email: emailSchema, code: codeSchema }),
    handle: (context) => signInByCode(context, context.body),
  }),
  defineRoute({
    ...sessionDefinition,
    operationId: "signUp",
    path: "/auth/sign-up",
    body: profileInputSchema.extend({ email: emailSchema, code: codeSchema, password: newPasswordSchema }),
    status: 201,
    handle: (context) => registerUser(context, context.body),
  }),
  defineRoute({
    ...sessionDefinition,
    operationId: "resetPassword",
    path: "/auth/password-reset",
    body: z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema }),
    handle: (context) => resetPasswordByCode(context, context.body),
  }),
  defineRoute({
    operationId: "signOut",
    method: "delete",
    path: "/auth/session",
    access: "driver",
    handle: ({ db, userId, tokenHash }) => revokeAccessTokens(db, userId, eq(accessTokens.tokenHash, tokenHash)),
  }),
];
