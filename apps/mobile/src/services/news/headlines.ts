import { APP_LINKS, daysUntil, formatDate, inLanguage, localDay, talkLink } from "@savana/core";
import type { i18n as I18n } from "i18next";
import { z } from "zod";
import type { Owner } from "../../stores/owner";
import type { Settings } from "../../stores/settings";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import type { ApiClient } from "../api/apiClient";
import { fetchContentPage } from "../api/contentApi";
import { fetchUnreadAfter } from "../api/inboxApi";
import type { Clock } from "../clock";
import type { MonasteryDays } from "../daily/monasteryDays";

/** In order of importance. */
export const NEWS_KINDS = ["replies", "days", "talks"] as const;
export type NewsKind = (typeof NEWS_KINDS)[number];

const TALKS_CHECKED = 5;

export interface Headline {
  text: string;
  link: string;
}

export interface HeadlineDependencies {
  api: ApiClient;
  clock: Clock;
  i18n: I18n;
  monasteryDays: MonasteryDays;
  owner: Owner;
  phoneStorage: StorageArea;
  settings: Settings;
}

/** Asks the server for each kind of news. Each piece of news is returned once only. */
export class Headlines implements Record<NewsKind, () => Promise<Headline | null>> {
  private readonly lastInboxId: StoredValue<number>;
  private readonly daysCheckedOn: StoredValue<string | null>;
  private readonly talksSeenAtMs: StoredValue<number>;

  constructor(private readonly deps: HeadlineDependencies) {
    const { owner, phoneStorage } = deps;
    this.lastInboxId = owner.storage.value("lastAnnouncedInboxId", z.int(), 0);
    this.daysCheckedOn = phoneStorage.value("daysCheckedOn", z.string().nullable(), null);
    this.talksSeenAtMs = phoneStorage.value("talksSeenAtMs", z.number(), 0);
  }

  /** It names no member and quotes none, because anyone can read a lock screen. */
  async replies(): Promise<Headline | null> {
    const { api, i18n } = this.deps;
    const { items } = await fetchUnreadAfter(api, this.lastInboxId.get());
    this.lastInboxId.set(Math.max(this.lastInboxId.get(), ...items.map(({ id }) => id)));
    const hasReply = items.some(({ kind }) => kind === "reply" || kind === "comment");
    return hasReply ? { text: i18n.t("news.replies.headline"), link: APP_LINKS.inbox } : null;
  }

  /** It asks once a day, to spare mobile data. */
  async days(): Promise<Headline | null> {
    const { i18n, monasteryDays, settings } = this.deps;
    const today = localDay(Date.now());
    if (this.daysCheckedOn.get() === today) return null;
    const days = await monasteryDays.refresh(today);
    this.daysCheckedOn.set(today);

    const day = days.find((each) => daysUntil(each, today) === 1);
    if (!day) return null;
    const { language } = settings.getState();
    // It gives the date, since a notification may still be showing the next day.
    const words = {
      date: formatDate(day.heldOn, language, "dayAndMonth"),
      title: inLanguage(day, "title", language),
    };
    return { text: i18n.t("news.days.headline", words), link: APP_LINKS.home };
  }

  async talks(): Promise<Headline | null> {
    const { api, i18n, settings } = this.deps;
    const { items } = await fetchContentPage(api, { kind: "talk", limit: TALKS_CHECKED });
    const unseen = items.filter((talk) => Date.parse(talk.publishedAt) > this.talksSeenAtMs.get());
    const [talk] = unseen;
    if (!talk) return null;
    this.talksSeenAtMs.set(Math.max(...unseen.map(({ publishedAt }) => Date.parse(publishedAt))));

    if (unseen.length > 1) return { text: i18n.t("news.talks.several"), link: APP_LINKS.home };
    const title = inLanguage(talk, "title", settings.getState().language);
    return { text: i18n.t("news.talks.headline", { title }), link: talkLink(talk.id) };
  }

  markTalksSeen(): void {
    this.talksSeenAtMs.set(this.deps.clock.nowMs());
  }
}
