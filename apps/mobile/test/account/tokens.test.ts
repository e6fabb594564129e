import { fetchProfile } from "../../src/services/api/accountApi";
import { fetchContentItem } from "../../src/services/api/contentApi";
import { divert, holdReplies, requestsTo, SERVER_FAULT, WIFI_LOGIN_PAGE } from "../support/network";
import { signIn } from "../support/signIn";
import { pass } from "../support/time";
import { aMember, noteTexts, reopen, secondPhoneOf, toastOn, writeNote } from "./support";

const storedTokens = (phone) => JSON.parse(phone.storedSecrets.get("tokens"));

test("stays signed in after a restart", async () => {
  const { phone, member } = await aMember();
  await phone.restart();
  expect(await fetchProfile(phone.services.api)).toEqual(member);
});

test("keeps tokens out of ordinary storage", async () => {
  const { phone } = await aMember();
  const { accessToken, refreshToken } = storedTokens(phone);
  expect([...phone.stored.values()].join()).not.toMatch(RegExp(`${accessToken}|${refreshToken}`));
});

test("asks for the library without a token", async () => {
  const { phone, talk } = await aMember();
  await fetchContentItem(phone.services.api, talk.id);
  expect(requestsTo(phone, `/content/${talk.id}`)[0].headers.authorization).toBeUndefined();
});

test("five requests that get 401 at once share one refresh", async () => {
  const { phone, member } = await aMember();
  phone.server.expireAccessTokens();
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => fetchProfile(phone.services.api)));
  expect(replies).toEqual(Array(5).fill(member));
  expect(requestsTo(phone, "/auth/refresh")).toHaveLength(1);
});

test("a 401 that arrives after the refresh starts no second one", async () => {
  const { phone } = await aMember();
  phone.server.expireAccessTokens();
  const release = holdReplies(phone, "/sync/pull");
  await reopen(phone);
  await fetchProfile(phone.services.api);
  await release();
  expect(requestsTo(phone, "/auth/refresh")).toHaveLength(1);
});

test.each([
  ["a timeout", () => new Promise(() => undefined)],
  ["a 500", async () => SERVER_FAULT],
  ["a Wi-Fi login page", async () => WIFI_LOGIN_PAGE],
  ["a proxy's own 401", async () => ({ ...WIFI_LOGIN_PAGE, status: 401 })],
])("a refresh whose reply is lost to %s signs nobody out", async (_name, reply) => {
  const { phone, member } = await aMember();
  phone.server.expireAccessTokens();
  const mend = divert(phone, "/auth/refresh", (sent) => phone.server.handle(sent).then(reply));
  await reopen(phone);
  await pass(15);
  mend();
  await phone.restart();
  expect(await fetchProfile(phone.services.api)).toEqual(member);
});

test("uses no new token until it is stored", async () => {
  const { phone } = await aMember();
  const { accessToken } = storedTokens(phone);
  phone.server.expireAccessTokens();
  phone.secrets.set = () => Promise.reject(new Error("The keychain is busy"));
  await reopen(phone);
  const used = phone.requests.flatMap((request) => request.headers.authorization ?? []);
  expect(new Set(used)).toEqual(new Set([`Bearer ${accessToken}`]));
});

test("a keychain that cannot be read at start signs nobody out", async () => {
  const { phone, member } = await aMember();
  const failing = jest.spyOn(phone.secrets, "get").mockRejectedValue(new Error("Locked"));
  await phone.restart();
  failing.mockRestore();
  expect(await fetchProfile(phone.services.api)).toEqual(member);
});

test("a refused refresh signs out, says so and keeps the unsent note", async () => {
  const { phone, member, talk } = await aMember();
  phone.server.endSignIns();
  writeNote(phone, talk, "unsent");
  await pass(2);
  expect(phone.services.owner.isGuest).toBe(true);
  expect(toastOn(phone)).toMatch("You have been signed out");

  await signIn(phone, member);
  expect(noteTexts(await secondPhoneOf(phone))).toEqual(["unsent"]);
});

test("a sign-out that happened in a pocket is told when the app is next opened", async () => {
  const { phone, talk } = await aMember();
  phone.setForeground(false);
  phone.server.endSignIns();
  writeNote(phone, talk, "unsent");
  await pass(600);
  phone.setForeground(true);
  expect(toastOn(phone)).toMatch("You have been signed out");
});

test("tokens that outlive a reinstall sign nobody in, and are removed", async () => {
  const { phone } = await aMember();
  phone.stored.clear();
  await phone.restart();
  expect(phone.services.owner.isGuest).toBe(true);
  expect(phone.storedSecrets.size).toBe(0);
});

test("a backup restored without its tokens asks for a new sign-in", async () => {
  const { phone } = await aMember();
  phone.storedSecrets.clear();
  await phone.restart();
  expect(phone.services.owner.isGuest).toBe(true);
  expect(phone.services.account.wasSignedOut.get()).toBe(true);
});

test("damaged tokens ask for a new sign-in", async () => {
  const { phone } = await aMember();
  phone.storedSecrets.set("tokens", '{"access');
  await phone.restart();
  expect(toastOn(phone)).toMatch("You have been signed out");
});

test("signing out ends the refresh token on the server and on the phone", async () => {
  const { phone } = await aMember();
  const body = storedTokens(phone);
  await phone.services.account.signOut();
  await pass();
  const refresh = await phone.server.handle({ method: "POST", path: "/auth/refresh", body });
  expect([refresh.status, phone.storedSecrets.size]).toEqual([401, 0]);
});

test.each([
  ["succeeds", "expireAccessTokens"],
  ["is refused", "endSignIns"],
])("a refresh that %s after the next person signed in leaves them be", async (_name, expire) => {
  const { phone } = await aMember();
  phone.server[expire]();
  const release = holdReplies(phone, "/auth/refresh");
  void phone.services.account.refreshProfile();
  await pass();
  await phone.services.account.signOut();
  const next = await signIn(phone);
  await release();
  await phone.restart();
  expect(await fetchProfile(phone.services.api)).toEqual(next);
});
