import { z } from "zod";
import { profileSchema } from "../account/schemas";

const MAX_PASSWORD_LENGTH = 200;

export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);
export const codeSchema = z.string().regex(/^\d{6}$/);

export const sessionSchema = z.object({ accessToken: z.string(), profile: profileSchema }).meta({ id: "Session" });
