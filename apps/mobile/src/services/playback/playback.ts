import { type ContentSummary, inLanguage, type PlaybackState, sceneFor } from "@savana/core";
import type { i18n as I18n } from "i18next";
import { SCENES } from "../../constants/scenes";
import type { Track } from "../../device/audio";
import type { Device } from "../../device/device";
import type { Overlays } from "../../stores/overlays";
import type { Owner } from "../../stores/owner";
import type { Records } from "../../stores/records";
import type { Settings } from "../../stores/settings";
import { sliceOf } from "../../stores/slice";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { ApiClient } from "../api/apiClient";
import type { Clock } from "../clock";
import type { Connection } from "../connection";
import type { Downloads } from "../downloads/downloads";
import { withDownloadedMedia } from "../downloads/downloadsState";
import { ContinueListening } from "./continueListening";
import { ListeningLogbook } from "./listeningLogbook";
import { Places } from "./places";
import { isSounding, Player } from "./player";
import { RecentTalks } from "./recentTalks";
import { ReturnPoints } from "./returnPoints";
import { SleepTimer } from "./sleepTimer";
import { Speeds } from "./speeds";
import { TalkChecks } from "./talkChecks";
import { UpNext } from "./upNext";

interface Dependencies {
  api: ApiClient;
  clock: Clock;
  connection: Connection;
  device: Device;
  i18n: I18n;
  overlays: Overlays;
  owner: Owner;
  ownerStorage: StorageArea;
  phoneStorage: StorageArea;
  records: Records;
  settings: Settings;
}

/** The player, and everything that goes with listening. */
export class Playback {
  readonly player: Player;
  readonly speeds: Speeds;
  readonly recentTalks: RecentTalks;
  readonly returnPoints: ReturnPoints;
  readonly sleepTimer: SleepTimer;
  readonly upNext: UpNext;
  readonly checks: TalkChecks;
  readonly continueListening: ContinueListening;
  private readonly places: Places;

  constructor(
    private readonly deps: Dependencies,
    private readonly downloads: Downloads,
  ) {
    const { clock, device, ownerStorage, records } = deps;
    this.places = new Places(records.playbackStates, clock);
    this.speeds = new Speeds(ownerStorage);
    this.recentTalks = new RecentTalks(ownerStorage);
    this.returnPoints = new ReturnPoints(ownerStorage);
    this.upNext = new UpNext(ownerStorage);
    this.checks = new TalkChecks(deps);
    this.continueListening = new ContinueListening(deps, this.recentTalks, this.checks, downloads);
    this.player = new Player({
      audio: device.audio,
      places: this.places,
      speeds: this.speeds,
      trackOf: (item, startSec) => this.trackOf(item, startSec),
      asKept: (item) => withDownloadedMedia(downloads.state, item),
      afterEnd: (item) => this.playWhatFollows(item),
    });
    this.sleepTimer = new SleepTimer(this.player, this.returnPoints);

    this.watchPlayer();
    this.watchPhone();
    downloads.itemFinished.subscribe((item) => this.player.onDownloaded(item));
    this.recentTalks.forgotten.subscribe((itemIds) => {
      this.speeds.byItem.remove(itemIds);
      this.returnPoints.byItem.remove(itemIds);
    });
    records.playbackStates.pulled.subscribe((state) => this.onPlacePulled(state));
    this.checks.found.subscribe((item) => this.refresh(item));
    this.checks.missed.subscribe((itemId) => this.onUnpublished(itemId));
  }

  /** Takes in an item's latest details from the server. */
  refresh(item: ContentSummary): void {
    this.checks.notePublished(item.id);
    this.recentTalks.update(item);
    this.upNext.update(item);
    this.player.redescribe(item);
  }

  /** Closes the mini player, until a talk is played again. */
  putAway(): void {
    this.recentTalks.isPutAway.set(true);
    this.player.offer(null);
  }

  /** It is a jump to the end, so the talk's page offers the way back. */
  markFinished(item: ContentSummary): void {
    if (this.player.store.getState().item?.id === item.id) this.putAway();
    this.player.seek(item, item.durationSec ?? 0);
    this.upNext.remove(item.id);
  }

  private watchPlayer(): void {
    const { player } = this;
    const logbook = new ListeningLogbook(this.deps);
    player.started.subscribe((item) => {
      this.recentTalks.notePlayed(item);
      this.upNext.remove(item.id);
      // From 95% on a talk starts again, although minutes of it may be unheard.
      this.returnPoints.noteOverwritten(item, this.places.savedSec(item), player.placeOf(item));
    });
    player.jumped.subscribe((jump) => this.returnPoints.noteJump(jump));
    // A guided meditation counts as meditation, never as listening.
    player.listened.subscribe(({ item, seconds, endedAtMs }) => {
      if (item.kind !== "meditation") logbook.add(item.id, seconds, endedAtMs);
    });
    // An editor may have replaced the audio, and then the address we hold is gone.
    player.store.subscribe(({ item, status }, before) => {
      if (item && status === "failed" && before.status !== "failed")
        void this.checks.check(item.id);
    });
  }

  private watchPhone(): void {
    const { player } = this;
    const { connection, device, settings } = this.deps;
    device.lifecycle.onForegroundChange(() => player.save());
    connection.cameOnline.subscribe(() => player.onNetworkBack());
    sliceOf(settings, (state) => state.language).subscribe(() => {
      const { item } = player.store.getState();
      if (item) player.redescribe(item);
    });
  }

  /** A guest who signs in goes on listening. An account's talk leaves with the account. */
  beforeOwnerChange(): void {
    if (this.deps.owner.isGuest) this.player.save();
    else this.player.offer(null);
  }

  afterOwnerChange(): void {
    const { player, recentTalks } = this;
    this.continueListening.findMissingDetails();
    const { item } = player.store.getState();
    if (item) recentTalks.notePlayed(item);
    else if (!recentTalks.isPutAway.get()) player.offer(recentTalks.last() ?? null);
  }

  private playWhatFollows(ended: ContentSummary): void {
    const { downloads, deps, returnPoints, sleepTimer, upNext } = this;
    const endsInSilence =
      ended.kind === "meditation" ||
      sleepTimer.stopsAtEndOfTalk ||
      returnPoints.hasSlippedToEnd(ended);
    const canStream = deps.connection.isOnline;
    const next = upNext.items().find((item) => canStream || downloads.isDownloaded(item.id));
    if (endsInSilence || !next) return sleepTimer.finish();

    this.player.play(next);
    upNext.followed.send({ ended, next });
  }

  /** The latest listening wins a sync, even a few seconds of it, so the loser stays on offer. */
  private onPlacePulled({ itemId, positionSec }: PlaybackState): void {
    const item = this.recentTalks.get(itemId);
    if (item) this.returnPoints.noteOverwritten(item, positionSec, this.player.placeOf(item));
  }

  private onUnpublished(itemId: string): void {
    if (this.downloads.isDownloaded(itemId)) return;
    this.upNext.remove(itemId);
    const { item, status } = this.player.store.getState();
    if (item?.id !== itemId || isSounding(status)) return;
    const { i18n, overlays } = this.deps;
    if (status === "failed") overlays.toast(i18n.t("errors.not_found"));
    this.putAway();
  }

  private trackOf(item: ContentSummary, startSec: number): Track {
    const language = this.deps.settings.getState().language;
    return {
      url: this.downloads.audioUrl(item),
      title: inLanguage(item, "title", language),
      artist: inLanguage(item, "speaker", language),
      artwork: this.downloads.coverUrl(item) ?? SCENES[sceneFor(item.id)].picture,
      durationSec: item.durationSec ?? 0,
      speed: this.speeds.of(item),
      seekable: true,
      startSec,
    };
  }
}
