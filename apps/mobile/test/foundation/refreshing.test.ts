import { InfiniteQueryObserver } from "@tanstack/react-query";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

async function requestsOnReturningTo(pageCount) {
  const phone = await startPhone();
  const queryFn = jest.fn(async () => "a page");
  const list = new InfiniteQueryObserver(phone.services.queryClient, {
    queryKey: ["list"],
    queryFn,
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
  });
  list.subscribe(() => undefined);
  for (let page = 0; page < pageCount; page += 1) await list.fetchNextPage();
  await pass(120);

  queryFn.mockClear();
  phone.setForeground(true);
  await pass();
  return queryFn.mock.calls.length;
}

test("a stale list is fetched again when the app comes to the front", async () => {
  expect(await requestsOnReturningTo(1)).toBe(1);
});

test("a list that was scrolled far spends no data when the app comes to the front", async () => {
  expect(await requestsOnReturningTo(5)).toBe(0);
});
