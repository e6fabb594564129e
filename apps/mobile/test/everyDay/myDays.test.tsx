import { screen } from "@testing-library/react-native";
import { aMember, reopen, secondPhoneOf } from "../account/support";
import { sessions, streak } from "../practice/support";
import { openTab, press, settle, type } from "../support/screens";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { playingId } from "./support";

/** Today is 7 January 2027. */
async function heardOn(day) {
  const phone = await startPhone();
  const talk = phone.server.addItem({ kind: "short_talk", titleEn: "Patience" });
  phone.services.records.listeningLogs.save({
    id: crypto.randomUUID(),
    itemId: talk.id,
    day,
    seconds: 1800,
  });
  return { phone, talk };
}

async function openMyDays(phone) {
  await openTab(phone, "Me");
  await press("My days");
}

test("a figure on Me opens My days", async () => {
  const { phone } = await heardOn("2027-01-07");
  await openTab(phone, "Me");
  await press(/min listened/);
  expect(await screen.findByText("Heard 30 min")).toBeVisible();
});

test("last month's talk is played with no typing", async () => {
  const { phone, talk } = await heardOn("2026-12-09");
  await openMyDays(phone);
  await press("Earlier month");
  await press("Play Patience");
  expect(playingId(phone)).toBe(talk.id);
});

test("choosing a day starts the list there", async () => {
  const { phone } = await heardOn("2027-01-07");
  await openMyDays(phone);
  await press("6 January");
  expect(screen.getByText("Quiet days")).toBeVisible();
});

test("a search finds a talk heard years ago", async () => {
  const { phone, talk } = await heardOn("2023-05-04");
  phone.server.reply("GET /content-ids", { ids: [talk.id] });
  await openMyDays(phone);
  await press("Search what you have heard");
  await type("Search what you have heard", "patience");
  await settle(undefined, 1);
  expect(await screen.findByRole("heading", { name: "4 May 2023" })).toBeVisible();
});

test("a talk whose name needs a connection is still listed offline", async () => {
  const { phone } = await heardOn("2027-01-07");
  phone.setNetwork("none");
  await openMyDays(phone);
  expect(await screen.findByText("A recording (its name needs a connection)")).toBeVisible();
});

test("a sitting added for yesterday mends the streak", async () => {
  const { phone } = await heardOn("2027-01-05");
  await openMyDays(phone);
  await press("Add a sitting");
  await press("Earlier day");
  await press("Save");
  expect(streak(phone).current).toBe(2);
});

test("a removed sitting no longer counts on the other phone", async () => {
  const { phone } = await aMember();
  phone.services.manualSittings.add("2027-01-07", 20);
  await pass(3);
  const other = await secondPhoneOf(phone);
  phone.services.manualSittings.remove(sessions(phone)[0]);
  await pass(3);
  await reopen(other);
  expect(streak(other).current).toBe(0);
});
