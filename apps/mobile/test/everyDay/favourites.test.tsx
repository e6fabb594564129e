import { screen } from "@testing-library/react-native";
import { aMember, reopen, secondPhoneOf } from "../account/support";
import { openTab, press, settle, showApp } from "../support/screens";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

const isFavourite = (phone, talk) => phone.services.records.favourites.get(talk.id)?.isFavourite;

test("the heart on the Player makes a favourite", async () => {
  const phone = await startPhone();
  const talk = phone.server.addItem();
  await showApp(phone);
  await settle(() => phone.openLink(`savana://talk/${talk.id}`));
  await press("Add to favourites");
  expect(isFavourite(phone, talk)).toBe(true);
});

test("a guest's favourite is listed on the other phone of the account she signs in to", async () => {
  const phone = await startPhone();
  const chant = phone.server.addItem({ kind: "short_talk", titleEn: "Morning chanting" });
  phone.services.favourites.set(chant.id, true);
  await signIn(phone);
  await openTab(await secondPhoneOf(phone), "Me");
  await press("Favourites");
  expect(
    await screen.findByRole("button", { name: "More options: Morning chanting" }),
  ).toBeVisible();
});

test("removing a favourite reaches the other phone", async () => {
  const { phone, talk } = await aMember();
  phone.services.favourites.set(talk.id, true);
  await pass(3);
  const other = await secondPhoneOf(phone);
  other.services.favourites.set(talk.id, false);
  await pass(3);
  await reopen(phone);
  expect(isFavourite(phone, talk)).toBe(false);
});
