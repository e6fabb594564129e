import { z } from "zod";
import { holdReplies, requestsTo } from "../support/network";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { aMember, reopen, secondPhoneOf } from "./support";

const CHOSEN = { language: "si", reminderTime: "05:30", wifiOnly: false };

function choose(phone) {
  phone.services.settings.setState(CHOSEN);
}

function settingsOn(phone) {
  const { language, reminderTime, wifiOnly } = phone.services.settings.getState();
  return { language, reminderTime, wifiOnly };
}

test("a new account starts with the settings that its guest chose", async () => {
  const phone = await startPhone();
  const email = "newcomer@example.org";
  choose(phone);
  await phone.services.account.codes.send(email);
  await phone.services.account.signIn({ email, code: phone.server.lastCodeFor(email) });
  await pass();
  expect(settingsOn(await secondPhoneOf(phone))).toEqual(CHOSEN);
});

test.each([
  [null, "05:30"],
  ["19:00", "19:00"],
])("a guest's 05:30 reminder and an account's %s become %s", async (reminderTime, expected) => {
  const phone = await startPhone();
  const { email } = phone.server.addMember({ reminderTime });
  choose(phone);
  await signIn(phone, { email });
  expect(settingsOn(phone).reminderTime).toBe(expected);
  expect(phone.server.findMember(email).reminderTime).toBe(expected);
});

test("signing out leaves the next person's downloads on Wi-Fi only", async () => {
  const { phone } = await aMember();
  choose(phone);
  await phone.services.account.signOut();
  expect(settingsOn(phone).wifiOnly).toBe(true);
});

test("signing out switches saving data back on for the next person", async () => {
  const { phone } = await aMember();
  phone.services.settings.setState({ saveData: false });
  await phone.services.account.signOut();
  expect(phone.services.settings.getState().saveData).toBe(true);
});

test("the reminder of someone whose sign-in ended does not pass to the next account", async () => {
  const { phone } = await aMember();
  choose(phone);
  await pass(2);
  phone.server.endSignIns();
  await reopen(phone);
  const next = await signIn(phone);
  expect(phone.server.findMember(next.email).reminderTime).toBeNull();
});

test("settings changed offline outlast a restart and reach the other phone", async () => {
  const { phone } = await aMember();
  const other = await secondPhoneOf(phone);
  phone.setNetwork("none");
  choose(phone);
  await phone.restart();
  phone.setNetwork("wifi");
  await pass();
  await reopen(other);
  expect([settingsOn(phone), settingsOn(other)]).toEqual([CHOSEN, CHOSEN]);
});

test("a phone sends back none of the settings that it was given", async () => {
  const { phone } = await aMember();
  choose(phone);
  await pass(2);
  const other = await secondPhoneOf(phone);
  await pass(60);
  expect(requestsTo(other, "/account").filter(({ method }) => method === "PATCH")).toEqual([]);
});

test("a setting changed back while its first change is on the way stays changed back", async () => {
  const { phone, member } = await aMember();
  const release = holdReplies(phone, "/account");
  phone.services.settings.setState({ wifiOnly: false });
  await pass(2);
  phone.services.settings.setState({ wifiOnly: true });
  await release();
  expect(settingsOn(phone).wifiOnly).toBe(true);
  await pass(2);
  expect(phone.server.findMember(member.email).wifiOnly).toBe(true);
});

test("a suspension is known once the app is opened again", async () => {
  const { phone, member } = await aMember();
  const suspendedUntil = "2027-02-01T00:00:00.000Z";
  Object.assign(phone.server.findMember(member.email), { suspendedUntil });
  await reopen(phone);
  expect(phone.services.owner.profile.get()).toMatchObject({ suspendedUntil });
});

test("a role that was taken away is known at the first 403", async () => {
  const phone = await startPhone();
  const { email } = await signIn(phone, { role: "moderator" });
  phone.server.findMember(email).role = "listener";
  await phone.services.api.get("/moderation/queue", z.unknown()).catch(() => undefined);
  await pass();
  expect(phone.services.owner.profile.get().role).toBe("listener");
});
