import type { PlayerWidgetContent, QuoteWidgetContent } from "../../src/device/widgets";
import { playingAt } from "../support/listening";
import { startPhone } from "../support/testPhone";

export const MIDNIGHT = new Date(2027, 0, 8);

/** What the app hands the quote widget on 7 January, the day on which tests start. */
export async function scheduledQuotes(): Promise<QuoteWidgetContent | undefined> {
  const phone = await startPhone();
  phone.server.addQuote({ showOn: "2027-01-06", textEn: "For yesterday" });
  phone.server.addQuote({ showOn: "2027-01-07", textEn: "For today" });
  phone.server.addQuote({ showOn: "2027-01-08", textEn: "For tomorrow" });
  await phone.services.quotes.refresh("2027-01-07");
  return phone.widgets.quotes;
}

export async function playingTalk(): Promise<PlayerWidgetContent | undefined> {
  const { phone } = await playingAt(60, { titleEn: "On patience" });
  return phone.widgets.player;
}
