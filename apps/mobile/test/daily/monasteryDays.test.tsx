import { screen } from "@testing-library/react-native";
import { press, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";

// The tests' clock stands on Thursday 7 January 2027.
async function phoneWithPoyaOn(heldOn, fields) {
  const phone = await startPhone();
  const day = {
    id: "00000000-0000-4000-8000-00000000d001",
    heldOn,
    isPoya: true,
    titleSi: null,
    titleEn: "Duruthu Poya",
    descriptionSi: null,
    descriptionEn: "Sil programme from 6:00\nPlease wear white.",
    item: phone.server.addItem({ kind: "short_talk", titleEn: "The Eight Precepts" }),
    ...fields,
  };
  phone.server.reply("GET /days", { items: [day], nextCursor: null });
  return phone;
}

test.each([
  ["2027-01-07", "Duruthu Poya is today"],
  ["2027-01-08", "Duruthu Poya is tomorrow"],
  ["2027-01-13", "Duruthu Poya is on Wednesday"],
  ["2027-01-14", "Duruthu Poya is in a week"],
])("Home announces a day on %s as “%s”", async (heldOn, headline) => {
  await showApp(await phoneWithPoyaOn(heldOn));
  expect(await screen.findByText(headline)).toBeOnTheScreen();
});

test.each(["2027-01-06", "2027-01-15"])("Home does not announce a day on %s", async (heldOn) => {
  const phone = await phoneWithPoyaOn(heldOn);
  await phone.services.monasteryDays.refresh("2027-01-07");
  await showApp(phone);
  expect(screen.queryByText(/Duruthu Poya/)).toBeNull();
});

test("the card opens the day's words and talk", async () => {
  await showApp(await phoneWithPoyaOn("2027-01-08"));
  await press(/Duruthu Poya is tomorrow/);
  expect(await screen.findByText(/Please wear white/)).toBeOnTheScreen();
  expect(screen.getByText("The Eight Precepts")).toBeOnTheScreen();
});

test("a saved day is announced with no network", async () => {
  const phone = await phoneWithPoyaOn("2027-01-08");
  await phone.services.monasteryDays.refresh("2027-01-07");
  phone.setNetwork("none");
  await showApp(phone);
  expect(screen.getByText("Duruthu Poya is tomorrow")).toBeOnTheScreen();
});

test.each([
  ["Duruthu Poya", true],
  ["Day of practice", false],
])("My days marks %s in its calendar", async (titleEn, isPoya) => {
  await showApp(await phoneWithPoyaOn("2027-01-22", { titleEn, isPoya }));
  await press("Me", "tab");
  await press("My days");
  expect(await screen.findByLabelText(`22 January, ${titleEn}`)).toBeOnTheScreen();
});
