import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";

test("stays signed in after a restart", async () => {
  const phone = await startPhone();
  const member = await signIn(phone);
  await phone.restart();
  expect(phone.services.owner.profile.get()).toEqual(member);
  expect(phone.services.account.sync.status.getState()).toBe("idle");
});
