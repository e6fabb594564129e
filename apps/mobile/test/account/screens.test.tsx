import { NEUTRAL_NAMES } from "@savana/core";
import { fireEvent, screen } from "@testing-library/react-native";
import { divert, requestsTo, SERVER_FAULT } from "../support/network";
import { openTab, press, settle, showApp, type } from "../support/screens";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { aMember, writeNote } from "./support";

const EMAIL = "newcomer@example.org";

async function openSignIn() {
  const phone = await startPhone({ isFreshInstall: true });
  await showApp(phone);
  await press("English", "radio");
  await press("Continue");
  await press("Sign in");
  return phone;
}

async function askForCode(address = EMAIL) {
  await type("E-mail address", address);
  await press("Send me a code");
}

async function openSettings(phone) {
  await showApp(phone);
  await press("Me", "tab");
  await press("Settings");
}

test("a newcomer signs in with the code 004217, gives a name and lands on Home", async () => {
  const phone = await openSignIn();
  await askForCode("  Newcomer@Example.org ");
  await type("Six-digit code", "004217");
  await type("Name", "A newcomer");
  await press("Save");
  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  expect(phone.server.findMember(EMAIL)).toMatchObject({ displayName: "A newcomer" });
});

test("turning back from sign-in does not do what was waiting for it", async () => {
  await openSignIn();
  await press("Back");
  expect(await screen.findByRole("button", { name: "Continue as a guest" })).toBeOnTheScreen();
});

test("going back from the code keeps the address", async () => {
  await openSignIn();
  await askForCode();
  await press("Back");
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
});

test("an app that was killed while the mail was read opens at the code", async () => {
  const phone = await openSignIn();
  await askForCode();
  screen.unmount();
  await phone.restart();
  await showApp(phone);
  await type("Six-digit code", "004217");
  expect(await screen.findByText("What shall we call you?")).toBeOnTheScreen();
});

test("the address is forgotten once its code has expired", async () => {
  const phone = await startPhone();
  await phone.services.account.codes.send(EMAIL);
  jest.setSystemTime(Date.now() + 11 * 60_000);
  await phone.restart();
  expect([...phone.stored.values()].join()).not.toContain(EMAIL);
});

test("a double tap sends one mail", async () => {
  const phone = await openSignIn();
  await type("E-mail address", EMAIL);
  const button = screen.getByRole("button", { name: "Send me a code" });
  await settle(() => [fireEvent.press(button), fireEvent.press(button)]);
  expect(requestsTo(phone, "/auth/code/request")).toHaveLength(1);
});

test("a code pasted with words around it is accepted", async () => {
  await openSignIn();
  await askForCode();
  await type("Six-digit code", "Good for 10 minutes: 004217.");
  expect(await screen.findByText("What shall we call you?")).toBeOnTheScreen();
});

test("a mistyped address is pointed out before anything is sent", async () => {
  const phone = await openSignIn();
  await askForCode("newcomer@example");
  expect(await screen.findByRole("alert")).toHaveTextContent(/such as name@example.com/);
  expect(requestsTo(phone, "/auth/code/request")).toEqual([]);
});

test("an address that the mail server refuses is pointed out at its field", async () => {
  const phone = await openSignIn();
  const refusal = { code: "invalid_input", message: "", fields: { email: "invalid" } };
  phone.server.reply("POST /auth/code/request", refusal, 422);
  await askForCode();
  expect(await screen.findByRole("alert")).toHaveTextContent(/such as name@example.com/);
});

test("a request that takes 15 seconds gives up and keeps the address", async () => {
  const phone = await openSignIn();
  divert(phone, "/auth/code/request", () => new Promise(() => undefined));
  await askForCode();
  await settle(undefined, 14);
  expect(screen.getByRole("button", { name: "Send me a code" })).toBeBusy();
  await settle(undefined, 1);
  expect(screen.getByRole("alert")).toHaveTextContent(/too slow/);
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
});

test("a wrong code is said to be wrong, and cleared for the next try", async () => {
  await openSignIn();
  await askForCode();
  await type("Six-digit code", "999999");
  expect(await screen.findByRole("alert")).toHaveTextContent(/not right/);
  expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
});

test("a new code can be asked for after a minute", async () => {
  const phone = await openSignIn();
  await askForCode();
  expect(screen.getByText(/new code in 60 seconds/)).toBeOnTheScreen();
  await settle(undefined, 60);
  await press("Send a new code");
  expect(requestsTo(phone, "/auth/code/request")).toHaveLength(2);
});

test("Settings says what is waiting, until it has been sent", async () => {
  const { phone, talk } = await aMember();
  phone.setNetwork("none");
  writeNote(phone, talk, "waiting");
  await openSettings(phone);
  expect(screen.getByText(/^1 note\sLast synced today at 9:00 am/)).toBeOnTheScreen();
  await settle(() => phone.setNetwork("wifi"));
  expect(screen.getByText("Saved to your account")).toBeOnTheScreen();
});

test("Settings does not call a note saved when the server refused it", async () => {
  const { phone } = await aMember();
  writeNote(phone, { id: phone.services.device.newId() }, "on a talk that a restore lost");
  await openSettings(phone);
  await settle(undefined, 2);
  expect(screen.getByText("Partly saved to your account")).toBeOnTheScreen();
});

test("the default name follows the app's language", async () => {
  const phone = await startPhone();
  await signIn(phone, phone.server.addMember({ displayName: NEUTRAL_NAMES.en }));
  await openTab(phone, "Me");
  await settle(() => phone.services.settings.setState({ language: "si" }));
  expect(screen.getByText(NEUTRAL_NAMES.si)).toBeOnTheScreen();
});

test("a failed first pull is not shown as having no notes", async () => {
  const phone = await startPhone();
  const mend = divert(phone, "/sync/pull", async () => SERVER_FAULT);
  await signIn(phone);
  await openTab(phone, "Me");
  await press("My notes");
  expect(screen.getByText("Your notes have not been loaded yet")).toBeOnTheScreen();
  mend();
  await press("Retry");
  expect(screen.getByText("No notes yet")).toBeOnTheScreen();
});

test("signing out leaves no search in the Library", async () => {
  const { phone } = await aMember();
  await openTab(phone, "Library");
  await press("Search");
  await type("Talks, teachers, series", "grief");
  await settle(() => phone.services.account.signOut());
  await press("Search");
  expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
});

test("a comment being typed when the sign-in ends closes, and waits for its writer", async () => {
  const { phone, member } = await aMember();
  const { account, community } = phone.services;
  const post = phone.server.addPost(phone.server.addMember(), { title: "At the bus stop" });
  await showApp(phone);
  await press("Community", "tab");
  await press(/At the bus stop/);
  await type("Write a kind comment", "Not for the next person");
  phone.server.endSignIns();
  await settle(() => account.refreshProfile(), 1);
  expect(screen.queryByLabelText("Write a kind comment")).toBeNull();
  expect(community.comments.draftOn(post.id)).toBeUndefined();

  screen.unmount();
  await signIn(phone, member);
  expect(community.comments.draftOn(post.id).body).toBe("Not for the next person");
});

test("an account is deleted only after a second, clear yes", async () => {
  const { phone, member } = await aMember();
  await openSettings(phone);
  await press("Delete account");
  await press("Delete my account");
  expect(phone.server.findMember(member.email)).toBeDefined();
  await press("Delete for good");
  expect(phone.server.findMember(member.email)).toBeUndefined();
  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
