import type { Stack } from "../../dev/throwawayStack";
import { mailedCode } from "./member";
import type { Phone } from "./phone";

/** Asks for a code on the sign-in screen, and reads it from the mail. */
export function askForCode(phone: Phone, stack: Stack, email: string): Promise<string> {
  return mailedCode(stack, email, async () => {
    await phone.control("textbox", phone.t("signIn.email")).fill(email);
    await phone.press(phone.t("signIn.sendCode"));
  });
}

/** Goes through a sign-in screen that is already open. A new account keeps its neutral name. */
export async function completeSignIn(phone: Phone, stack: Stack, email: string): Promise<void> {
  // The language follows the account, and the test goes on in the phone's.
  const known = await stack.sql.rows(
    "UPDATE users SET language = $1 WHERE email = $2 RETURNING id",
    [phone.language, email],
  );
  const code = await askForCode(phone, stack, email);
  const boxes = phone.control("textbox", phone.t("signIn.code"));
  await boxes.fill(code);
  if (known.length === 0) await phone.press(phone.t("account.nameLater"));
  await boxes.waitFor({ state: "detached" });
}

/** Signs in from wherever the tabs are showing, and ends on Home. */
export async function signIn(phone: Phone, stack: Stack, email: string): Promise<void> {
  await phone.openTab("Me");
  await phone.press(phone.t("settings.title"));
  await phone.press(phone.t("account.signIn"));
  await completeSignIn(phone, stack, email);
  await phone.press(phone.t("common.back"));
  await phone.openTab("Home");
}
