import path from "node:path";
import { z } from "zod";

/** A class, so that Nest can inject it by its type. */
export abstract class Settings {
  abstract readonly databaseUrl: string;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  /** Where listeners may write, as About and the privacy page show it. */
  abstract readonly contactEmail: string | null;
  abstract readonly tokenSecret: string;
  abstract readonly mediaDirectory: string;
  /** With no slash at its end. */
  abstract readonly publicUrl: string;
  abstract readonly host: string;
  abstract readonly port: number;
  /** The proxies whose X-Forwarded-For header is believed. */
  abstract readonly trustProxy: string[];
  abstract readonly corsOrigins: string[];
  /** The released apps that may open this server's talk links. */
  abstract readonly androidAppId: string;
  abstract readonly androidCertificates: string[];
  abstract readonly iosAppIds: string[];
}

export class SettingsError extends Error {}

const commaSeparated = z
  .string()
  .default("")
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must list the proxies' addresses or CIDR ranges, such as 127.0.0.1",
});

const certificateFingerprint = z
  .string()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, "must list SHA-256 fingerprints, such as 14:6D:…");

const iosAppId = z
  .string()
  .regex(/^[0-9A-Z]{10}\.\S+$/, "must list team and app ids, such as ABCDE12345.org.savana.app");

const environmentSchema = z.object({
  DATABASE_URL: z.string("must be a postgres:// address").regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" }),
  MAIL_FROM: z.string("must be the address that mail is sent from").includes("@"),
  CONTACT_EMAIL: z.email("must be the address that listeners may write to").optional(),
  TOKEN_SECRET: z.string("must be a secret of 32 characters or more").min(32),
  MEDIA_DIR: z.string("must be the folder that holds recordings").min(1),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: "must be this server's public address" }),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65535).default(3000),
  TRUST_PROXY: commaSeparated.pipe(z.array(proxyAddress)),
  CORS_ORIGINS: commaSeparated.pipe(z.array(z.url("must list origins, such as https://host"))),
  ANDROID_APP_ID: z.string().default("org.savana.app"),
  ANDROID_CERTIFICATES: commaSeparated.pipe(z.array(certificateFingerprint)),
  IOS_APP_IDS: commaSeparated.pipe(z.array(iosAppId)),
});

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
    throw new SettingsError(problems.join("\n"));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    contactEmail: data.CONTACT_EMAIL ?? null,
    tokenSecret: data.TOKEN_SECRET,
    mediaDirectory: path.resolve(data.MEDIA_DIR),
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ""),
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY.length > 0 ? data.TRUST_PROXY : ["127.0.0.1", "::1"],
    corsOrigins: data.CORS_ORIGINS,
    androidAppId: data.ANDROID_APP_ID,
    androidCertificates: data.ANDROID_CERTIFICATES,
    iosAppIds: data.IOS_APP_IDS,
  };
}
