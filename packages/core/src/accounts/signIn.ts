import { z } from "zod";
import { languageSchema } from "../text/language";
import { textSchema } from "../text/text";
import { profileSchema } from "./profile";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

/** Mail can be slow, so asking again does not end the codes that are still on their way. */
export const CODES_VALID_AT_ONCE = 3;

export const emailSchema = textSchema({ min: 1, max: 254 }).toLowerCase().pipe(z.email("invalid"));

const codeSchema = textSchema({ min: CODE_LENGTH, max: CODE_LENGTH }).pipe(
  z.string().regex(/^\d+$/, "invalid"),
);

export const codeRequestSchema = z.object({
  email: emailSchema,
  /** The language of the mail, and of the account if this makes a new one. */
  language: languageSchema.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerifySchema = z.object({ email: emailSchema, code: codeSchema });
export type CodeVerify = z.infer<typeof codeVerifySchema>;

/** The body of both a refresh and a sign-out. */
export const refreshRequestSchema = z.object({ refreshToken: textSchema({ min: 1, max: 1000 }) });
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInReplySchema = tokensSchema.extend({
  profile: profileSchema,
  /** This sign-in made the account, so it has only a neutral name so far. */
  isNewAccount: z.boolean(),
});
export type SignInReply = z.infer<typeof signInReplySchema>;
