import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { insertRow } from "../../apps/server/test/support/builders";
import { startBackends } from "./backends";

const { backends, server, fake } = await startBackends();

const DAYS = ["2020-01-01", "2020-01-05", "2020-01-10", "2020-02-09", "2020-02-10", "2999-01-01"];
const quotes = {};
for (const showOn of DAYS) {
  quotes[showOn] = {
    id: randomUUID(),
    textSi: "සතිය",
    textEn: null,
    source: "The Abbot",
    sourceSi: "නායක හිමි",
    showOn,
  };
  await insertRow(server.database, "quotes", quotes[showOn]);
  fake.addQuote(quotes[showOn]);
}

describe.each(backends)("$name", ({ guest }) => {
  const today = async (query) => (await guest.get(`/quotes/today${query}`)).body;
  const upcomingDays = async (date) =>
    (await guest.get(`/quotes/upcoming?date=${date}`)).body.items.map((quote) => quote.showOn);

  test("gives the quote of the phone's day", async () => {
    expect(await today("?date=2020-01-05")).toEqual(quotes["2020-01-05"]);
  });

  test("gives the latest past quote on a day that has none", async () => {
    expect(await today("?date=2020-01-09")).toEqual(quotes["2020-01-05"]);
  });

  test("goes by its own day when no date is given", async () => {
    expect(await today("")).toEqual(quotes["2020-02-10"]);
  });

  test("has no quote before the first one's day", async () => {
    expect((await guest.get("/quotes/today?date=2019-12-31")).status).toBe(404);
  });

  test("lists the last past quote, the day's own and those of the next 30 days", async () => {
    expect(await upcomingDays("2020-01-10")).toEqual(["2020-01-05", "2020-01-10", "2020-02-09"]);
  });

  test("lists coming quotes when there is no past one", async () => {
    expect(await upcomingDays("2019-12-03")).toEqual(["2020-01-01"]);
  });

  test.each(["2020-02-30", "0000-01-01", "tomorrow"])("refuses the date %s", async (date) => {
    expect(await guest.get(`/quotes/today?date=${date}`)).toMatchObject({
      status: 422,
      body: { fields: { date: "invalid" } },
    });
  });
});
