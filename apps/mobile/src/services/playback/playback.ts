import { type ContentSummary, inLanguage, sceneFor } from "@savana/core";
import { SCENES } from "../../constants/scenes";
import type { Track } from "../../device/audio";
import { fetchContentItem } from "../api/contentApi";
import type { Downloads } from "../downloads/downloads";
import type { Foundation } from "../foundation";
import { ListeningLogbook } from "./listeningLogbook";
import { Places } from "./places";
import { Player } from "./player";
import { RecentTalks } from "./recentTalks";
import { Speeds } from "./speeds";

export interface Playback {
  player: Player;
  speeds: Speeds;
  recentTalks: RecentTalks;
  /** Takes in an item's latest details from the server. */
  refresh(item: ContentSummary): void;
}

export function createPlayback(foundation: Foundation, downloads: Downloads): Playback {
  const { api, clock, connection, device, owner, ownerStorage, records, settings } = foundation;
  const places = new Places(records.playbackStates, clock);
  const speeds = new Speeds(ownerStorage);
  const recentTalks = new RecentTalks(ownerStorage);
  const logbook = new ListeningLogbook(foundation);
  const player = new Player({ audio: device.audio, places, speeds, trackOf });

  function trackOf(item: ContentSummary, startSec: number): Track {
    return {
      url: downloads.audioUrl(item),
      title: inLanguage(item, "title", settings.language.get()),
      artist: inLanguage(item, "speaker", settings.language.get()),
      artwork: downloads.coverUrl(item) ?? SCENES[sceneFor(item.id)].picture,
      durationSec: item.durationSec ?? 0,
      speed: speeds.of(item),
      seekable: true,
      startSec,
    };
  }

  function refresh(item: ContentSummary): void {
    recentTalks.update(item);
    player.redescribe(item);
  }

  player.started.subscribe((item) => recentTalks.notePlayed(item));
  // A guided meditation counts as meditation, never as listening.
  player.listened.subscribe(({ item, seconds, endedAtMs }) => {
    if (item.kind !== "meditation") logbook.add(item.id, seconds, endedAtMs);
  });
  // An editor may have replaced the audio, and then the address we hold is gone.
  player.store.subscribe(({ item, status }, before) => {
    if (!item || status !== "failed" || before.status === "failed") return;
    fetchContentItem(api, item.id).then(refresh, () => undefined);
  });

  device.lifecycle.onForegroundChange(() => player.save());
  connection.cameOnline.subscribe(() => player.onNetworkBack());
  settings.language.store.subscribe(() => {
    const { item } = player.store.getState();
    if (item) player.redescribe(item);
  });

  // A guest who signs in goes on listening. An account's talk leaves with the account.
  owner.leaving.subscribe(() => (owner.isGuest ? player.save() : player.offer(null)));
  owner.opened.subscribe(() => {
    if (!player.store.getState().item) player.offer(recentTalks.last() ?? null);
  });

  return { player, speeds, recentTalks, refresh };
}
