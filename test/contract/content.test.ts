import { describe, expect, test } from "vitest";
import { startBackends } from "./backends";

const { backends } = await startBackends();

const idsOf = (items) => items.map((item) => item.id);

test("the fake gives an item exactly as the server does", async () => {
  const id = "00000000-0000-4000-8000-000000000001";
  const fields = {
    id,
    topics: ["calm"],
    mediaKey: "a.mp3",
    publishedAt: "2025-01-01T00:00:00.000Z",
  };
  const [real, fake] = await Promise.all(
    backends.map(async ({ addItem, guest }) => {
      await addItem(fields);
      return (await guest.get(`/content/${id}`)).body;
    }),
  );
  expect(fake).toEqual({ ...real, ...fields });
});

describe.each(backends)("$name", ({ guest, addItem, addSeries, unpublish }) => {
  test("pages a topic by the day taught, newest first", async () => {
    const older = await addItem({ topics: ["paging"], givenOn: "2020-01-01" });
    const newest = await addItem({ topics: ["paging"] });
    const newer = await addItem({ topics: ["paging"], givenOn: "2021-01-01" });

    const first = (await guest.get("/content?topic=paging&kind=&limit=2")).body;
    const second = (await guest.get(`/content?topic=paging&cursor=${first.nextCursor}`)).body;

    expect(idsOf([...first.items, ...second.items])).toEqual(idsOf([newest, newer, older]));
    expect(second.nextCursor).toBeNull();
  });

  test("finds a Sinhala title typed in Latin letters", async () => {
    const talk = await addItem({ titleSi: "සතිපට්ඨාන සූත්‍රය" });
    expect(idsOf((await guest.get("/content?q=sathipattana")).body.items)).toEqual([talk.id]);
  });

  test("hides an unpublished item", async () => {
    const { id } = await addItem();
    await unpublish(id);
    expect((await guest.get(`/content/${id}`)).status).toBe(404);
    expect(idsOf((await guest.get("/content")).body.items)).not.toContain(id);
  });

  test("gives a series in its own order", async () => {
    const { id: seriesId } = await addSeries("The path");
    const second = await addItem({ seriesId, seriesPosition: 2 });
    const first = await addItem({ seriesId, seriesPosition: 1, givenOn: "2020-01-01" });
    expect((await guest.get(`/series/${seriesId}`)).body).toMatchObject({
      titleEn: "The path",
      items: [{ id: first.id }, { id: second.id }],
    });
  });

  test("refuses an unknown kind", async () => {
    expect(await guest.get("/content?kind=film")).toMatchObject({
      status: 422,
      body: { code: "invalid_input", fields: { kind: "invalid" } },
    });
  });
});
