import { type ContentSummary, inLanguage, pictureOf } from "@savana/core";
import { SCENES } from "../../constants/scenes";
import type { AudioEngine, AudioListener, LoadedTrack, TrackCaption } from "../../device/audio";
import type { Settings } from "../../stores/settings";
import type { Connection } from "../connection";
import type { Downloads } from "../downloads/downloads";
import { withDownloadedMedia } from "../downloads/downloadsState";
import type { Speeds } from "./speeds";

interface Dependencies {
  audio: AudioEngine;
  connection: Connection;
  downloads: Downloads;
  settings: Settings;
  speeds: Speeds;
}

/** Loads a talk into the audio engine: from its download, its small copy or its full stream. */
export class Tracks {
  constructor(private readonly deps: Dependencies) {}

  load(item: ContentSummary, startSec: number, listener: AudioListener): LoadedTrack {
    const track = {
      ...this.captionOf(item),
      url: this.urlOf(item),
      durationSec: item.durationSec ?? 0,
      speed: this.deps.speeds.of(item),
      seekable: true,
      startSec,
    };
    return this.deps.audio.load(track, listener);
  }

  urlOf(item: ContentSummary): string {
    const { connection, downloads, settings } = this.deps;
    const savesData = connection.store.getState().isMetered && settings.getState().saveData;
    const mediaKey = savesData ? (item.smallMediaKey ?? item.mediaKey) : item.mediaKey;
    return downloads.audioUrl({ ...item, mediaKey });
  }

  captionOf(item: ContentSummary): TrackCaption {
    const { language } = this.deps.settings.getState();
    const { coverKey, scene } = pictureOf(item);
    return {
      title: inLanguage(item, "title", language),
      artist: inLanguage(item, "speaker", language),
      artwork: this.deps.downloads.coverUrl({ id: item.id, coverKey }) ?? SCENES[scene].picture,
    };
  }

  /** A download may have another length than the server's audio has now. */
  withPlayedMedia(item: ContentSummary): ContentSummary {
    return withDownloadedMedia(this.deps.downloads.state, item);
  }
}
