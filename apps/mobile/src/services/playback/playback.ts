import type { QueryClient } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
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
import type { SavedQueries } from "../queries/savedQueries";
import { Autoplay } from "./autoplay";
import { ContinueListening } from "./continueListening";
import { LatestPositions } from "./latestPositions";
import { ListeningLogs } from "./listeningLogs";
import { NextTalk } from "./nextTalk";
import { Player } from "./player";
import { Positions } from "./positions";
import { RecentTalks } from "./recentTalks";
import { Repeat } from "./repeat";
import { ReturnPoints } from "./returnPoints";
import { SleepTimer } from "./sleepTimer";
import { Speeds } from "./speeds";
import { TalkChecks } from "./talkChecks";
import { Tracks } from "./tracks";
import { UpNext } from "./upNext";

interface Dependencies {
  api: ApiClient;
  clock: Clock;
  connection: Connection;
  device: Pick<Device, "audio" | "lifecycle" | "newId">;
  downloads: Downloads;
  i18n: I18n;
  overlays: Overlays;
  owner: Owner;
  phoneStorage: StorageArea;
  queryClient: QueryClient;
  records: Records;
  savedQueries: SavedQueries;
  settings: Settings;
}

/** Creates the player and the services around it, and connects them to the phone's events. */
export class Playback {
  readonly autoplay: Autoplay;
  readonly checks: TalkChecks;
  readonly continueListening: ContinueListening;
  readonly latestPositions: LatestPositions;
  readonly nextTalk: NextTalk;
  readonly player: Player;
  readonly recentTalks: RecentTalks;
  readonly repeat: Repeat;
  readonly returnPoints: ReturnPoints;
  readonly sleepTimer: SleepTimer;
  readonly speeds: Speeds;
  readonly upNext: UpNext;
  private readonly owner: Owner;

  constructor(deps: Dependencies) {
    const { api, clock, connection, device, downloads, i18n, overlays, owner, records } = deps;
    const { phoneStorage, queryClient, savedQueries, settings } = deps;
    const states = records.playbackStates;

    const speeds = new Speeds(owner.storage);
    const recentTalks = new RecentTalks(owner.storage, speeds);
    const upNext = new UpNext(owner.storage);
    const returnPoints = new ReturnPoints(records.returnPoints, clock, device.newId);
    const positions = new Positions(states, returnPoints, clock);
    const logs = new ListeningLogs(records.listeningLogs, owner.storage, device.newId);
    const tracks = new Tracks({ audio: device.audio, connection, downloads, settings, speeds });
    const player = new Player({
      logs,
      positions,
      recentTalks,
      returnPoints,
      speeds,
      tracks,
      upNext,
    });

    this.owner = owner;
    this.player = player;
    this.recentTalks = recentTalks;
    this.returnPoints = returnPoints;
    this.speeds = speeds;
    this.upNext = upNext;
    this.sleepTimer = new SleepTimer(player, returnPoints);
    this.repeat = new Repeat(player, this.sleepTimer);
    this.latestPositions = new LatestPositions({ api, i18n, overlays, owner, player, states });
    this.nextTalk = new NextTalk({
      api,
      connection,
      downloads,
      player,
      positions,
      queryClient,
      savedQueries,
      upNext,
    });
    this.autoplay = new Autoplay({
      nextTalk: this.nextTalk,
      ownerStorage: owner.storage,
      player,
      repeat: this.repeat,
      returnPoints,
      sleepTimer: this.sleepTimer,
    });
    this.checks = new TalkChecks({
      api,
      downloads,
      i18n,
      overlays,
      phoneStorage,
      player,
      queryClient,
      recentTalks,
      states,
      upNext,
    });
    this.continueListening = new ContinueListening({
      checks: this.checks,
      connection,
      downloads,
      recentTalks,
      states,
    });

    device.lifecycle.onForegroundChange(() => player.save());
    connection.cameOnline.subscribe(() => player.retryNow());
    connection.store.subscribe(({ isConnected, isMetered }) => {
      if (isConnected && isMetered) player.updateSource();
    });
    downloads.itemFinished.subscribe((item) => {
      player.refreshDetails(item);
      player.updateSource();
    });
    sliceOf(settings, ({ saveData }) => saveData).subscribe(() => player.updateSource());
    sliceOf(settings, ({ language }) => language).subscribe(() => player.refreshDetails());
  }

  /** A guest who signs in goes on listening. An account's talk leaves with the account. */
  beforeOwnerChange(): void {
    if (this.owner.isGuest) this.player.save();
    else this.player.stop();
  }

  afterOwnerChange(): void {
    const { continueListening, player, recentTalks } = this;
    void continueListening.fetchMissingDetails();
    if (player.state.item) recentTalks.notePlayed(player.state.item);
    else if (!recentTalks.isPutAway.get()) player.stop(recentTalks.last());
  }
}
