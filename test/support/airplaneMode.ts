import type { Phone } from "./phone";

/** Cuts the phone off. The app's own code still loads, as an installed app's does. */
export async function setAirplaneMode({ page }: Phone, isOn: boolean): Promise<void> {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium takes a page served that way for a public one, which must ask to call a local server.
  await page.context().grantPermissions(["local-network-access"], { origin });
  await page.context().setOffline(isOn);
  await page.evaluate(`setAirplaneMode(${isOn})`);
}
