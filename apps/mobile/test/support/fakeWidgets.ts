import type { PlayerWidgetContent, QuoteWidgetContent, Widgets } from "../../src/device/widgets";

interface FakeWidgets extends Widgets {
  quotes?: QuoteWidgetContent;
  player?: PlayerWidgetContent;
  timesPlayerDrawn: number;
  pressPause?(): void;
}

export function createFakeWidgets(): FakeWidgets {
  const fake: FakeWidgets = {
    timesPlayerDrawn: 0,
    showQuotes: async (content) => void (fake.quotes = content),
    async showPlayer(content) {
      fake.player = content;
      fake.timesPlayerDrawn += 1;
    },
    onPausePressed: (listener) => void (fake.pressPause = listener),
  };
  return fake;
}
