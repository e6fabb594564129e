import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { type Device, whenOpened } from "../../device/device";
import type { Overlays } from "../../stores/overlays";
import type { StoredValue } from "../../stores/storage/storedCollection";
import { type HeadlineDependencies, Headlines, NEWS_KINDS, type NewsKind } from "./headlines";

const FIRST_HOUR = 7;
const NIGHT_HOUR = 21;

interface Dependencies extends HeadlineDependencies {
  device: Pick<Device, "lifecycle" | "newsNotices">;
  overlays: Overlays;
}

/** One quiet notification for the kinds of news that the listener has accepted. */
export class News {
  readonly isAllowed = createStore<boolean>(() => true);
  /** Null until the listener has been asked. */
  readonly isAccepted: Record<NewsKind, StoredValue<boolean | null>>;
  private readonly headlines: Headlines;

  constructor(private readonly deps: Dependencies) {
    this.headlines = new Headlines(deps);
    const answerSchema = z.boolean().nullable();
    this.isAccepted = {
      // Phones are shared, and each member answers for their own replies.
      replies: deps.owner.storage.value("acceptsReplyNews", answerSchema, null),
      days: deps.phoneStorage.value("acceptsDayNews", answerSchema, null),
      talks: deps.phoneStorage.value("acceptsTalkNews", answerSchema, null),
    };

    const { lifecycle, newsNotices } = deps.device;
    whenOpened(lifecycle, () => {
      void this.checkPermission();
      void newsNotices.dismiss();
    });
    // Home shows new talks, so those published before the app was left are not news.
    lifecycle.onForegroundChange(() => this.headlines.markTalksSeen());
  }

  get acceptedKinds(): NewsKind[] {
    return NEWS_KINDS.filter((kind) => this.isAccepted[kind].get());
  }

  async switchOn(kind: NewsKind): Promise<void> {
    const { device, i18n } = this.deps;
    this.headlines.markTalksSeen();
    this.isAccepted[kind].set(true);
    // A question that could not be put counts as refused, which leads to the system's settings.
    await device.newsNotices.askPermission(i18n.t("news.channel")).catch(() => undefined);
    await this.checkPermission();
  }

  switchOff(kind: NewsKind): void {
    this.isAccepted[kind].set(false);
  }

  /** Call it after a post is sent. Each member is asked once on a phone. */
  async offerReplies(): Promise<void> {
    const { i18n, overlays } = this.deps;
    if (this.isAccepted.replies.get() !== null) return;
    this.switchOff("replies");
    if (!(await overlays.confirm(i18n.t("news.offer", { returnObjects: true })))) return;
    await this.switchOn("replies");
    if (!this.isAllowed.getState()) overlays.toast(i18n.t("reminder.denied.reason"));
  }

  /** News that is held back, at night or by a failed request, is found by a later call. */
  async announce(): Promise<void> {
    const { device, i18n } = this.deps;
    const hour = new Date().getHours();
    if (hour < FIRST_HOUR || hour >= NIGHT_HOUR) return;
    if (!(await device.newsNotices.isAllowed())) return;

    const found = await Promise.all(
      this.acceptedKinds.map((kind) => this.headlines[kind]().catch(() => null)),
    );
    const [first, ...others] = found.filter((headline) => headline !== null);
    if (!first) return;
    await device.newsNotices.show({
      channelName: i18n.t("news.channel"),
      title: first.text,
      body: others.map(({ text }) => text).join("\n"),
      link: first.link,
    });
  }

  private async checkPermission(): Promise<void> {
    this.isAllowed.setState(await this.deps.device.newsNotices.isAllowed());
  }
}
