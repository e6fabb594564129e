import type { Phone } from "./phone";

/** Cuts the phone off. The app's own code still loads, as an installed app's does. */
export async function setAirplaneMode({ page }: Phone, isOn: boolean): Promise<void> {
  const ownFiles = `${new URL(page.url()).origin}/**`;
  await page.route(ownFiles, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(isOn);
}
