import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  emptyPlayerWidget,
  emptyQuoteWidget,
  type PlayerWidgetContent,
  type QuoteWidgetContent,
} from "../../device/widgets";
import { createI18n } from "../../i18n/createI18n";

/** What a widget last showed, kept for when Android wakes the widget without the app. */
class Snapshot<Content> {
  /** Undefined until the app has sent it something in this process. */
  private live?: Content;

  constructor(
    private readonly key: string,
    private readonly empty: () => Content,
  ) {}

  async read(): Promise<Content> {
    if (this.live) return this.live;
    const stored = await AsyncStorage.getItem(this.key)
      .then((json) => JSON.parse(json ?? "null") as Content | null)
      .catch(() => null);
    return this.live ?? stored ?? this.empty();
  }

  write(live: Content, stored = live): Promise<void> {
    this.live = live;
    return AsyncStorage.setItem(this.key, JSON.stringify(stored));
  }
}

interface Snapshots {
  quotes: Snapshot<QuoteWidgetContent>;
  player: Snapshot<PlayerWidgetContent>;
}

/** A widget added before the app was ever opened is in Sinhala, as onboarding is. */
export function createSnapshots(): Snapshots {
  return {
    quotes: new Snapshot("widgets/quotes", () => emptyQuoteWidget(createI18n("si").t)),
    player: new Snapshot("widgets/player", () => emptyPlayerWidget(createI18n("si").t)),
  };
}
