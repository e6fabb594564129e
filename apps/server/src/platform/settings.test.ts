import { expect, test } from "vitest";
import { readSettings } from "./settings";

const environment = {
  DATABASE_URL: "postgres://localhost/savana",
  SMTP_URL: "smtp://localhost:1025",
  MAIL_FROM: "Savana <savana@example.org>",
  TOKEN_SECRET: "s".repeat(32),
  MEDIA_DIR: "/srv/media",
  PUBLIC_URL: "https://savana.example.org/",
};

test("trusts only a proxy on this machine by default", () => {
  expect(readSettings(environment).trustProxy).toEqual(["127.0.0.1", "::1"]);
});

test("allows no other origin by default", () => {
  expect(readSettings(environment).corsOrigins).toEqual([]);
});

test.each(Object.keys(environment))("names %s when it is missing", (name) => {
  expect(() => readSettings({ ...environment, [name]: undefined })).toThrow(`${name} must be`);
});

test("refuses a short token secret", () => {
  expect(() => readSettings({ ...environment, TOKEN_SECRET: "short" })).toThrow(
    "TOKEN_SECRET must be a secret of 32 characters or more.",
  );
});

test("refuses to trust every proxy", () => {
  expect(() => readSettings({ ...environment, TRUST_PROXY: "true" })).toThrow("TRUST_PROXY must");
});
