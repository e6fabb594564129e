import {
  CLOSING_BELL_SEC,
  type PlaybackSample,
  SAVE_INTERVAL_SEC,
  SHORTEST_SITTING_SEC,
  type SittingPlan,
} from "@savana/core";
import type { i18n as I18n } from "i18next";
import { createStore } from "zustand/vanilla";
import { SCENES } from "../../constants/scenes";
import type { AudioEvent } from "../../device/audio";
import type { Player } from "../playback/player";
import { type DraftDependencies, MeditationDraft } from "./meditationDraft";
import { type SittingDevice, SittingTrack } from "./sittingTrack";

export const FIRST_PLAN: SittingPlan = { minutes: 10, intervalMinutes: 0, hasStartBell: true };

/** After the planned time the closing bell rings on, until one of these. */
const SILENCING_EVENTS = ["ended", "replaced", "failed", "paused", "pausePressed"];

/** The sitting that is under way, or the last one. */
export interface SittingState {
  plan: SittingPlan;
  status: "starting" | "running" | "paused" | "failed" | "over";
  elapsedSec: number;
}

export interface SittingDependencies extends DraftDependencies {
  device: SittingDevice;
  i18n: I18n;
}

/** The meditation timer. Its only clock is the position of its track. */
export class Sitting {
  readonly store = createStore<SittingState>(() => ({
    plan: FIRST_PLAN,
    status: "over",
    elapsedSec: 0,
  }));
  readonly draft: MeditationDraft;
  private track?: SittingTrack;
  private playingFrom: PlaybackSample = { positionSec: 0, atMs: 0 };

  constructor(
    private readonly deps: SittingDependencies,
    private readonly talkPlayer: Player,
  ) {
    this.draft = new MeditationDraft(deps, "timedSitting", SHORTEST_SITTING_SEC);
  }

  get isUnderWay(): boolean {
    return this.state.status !== "over";
  }

  begin(plan: SittingPlan): void {
    if (this.isUnderWay) return;
    // The phone may be locked before the sitting's file has been written.
    this.deps.device.audio.prepare();
    this.store.setState({ plan, status: "starting", elapsedSec: 0 });
    this.talkPlayer.pause();
    this.draft.begin(null, this.plannedSec);
    // Someone with closed eyes would not see that Android had refused to start the sound.
    this.scheduleEndNotice();
    this.load();
  }

  pause(): void {
    if (this.state.status !== "running") return;
    this.track?.pause();
    this.deps.device.sittingAids.cancelEndNotice();
    this.rest("paused");
  }

  resume(): void {
    if (this.state.status === "paused") this.track?.play();
    if (this.state.status === "failed") this.load();
  }

  endEarly(): void {
    if (!this.isUnderWay) return;
    const { track } = this;
    const { status, elapsedSec } = this.state;
    this.finish();
    if (status === "starting" || elapsedSec < SHORTEST_SITTING_SEC) return track?.release();
    // Releasing gives up iOS's audio session, which would cut the bell short.
    track?.pause();
    void this.deps.device.sittingAids.ringBell().then(() => track?.release());
  }

  private get state(): SittingState {
    return this.store.getState();
  }

  private get plannedSec(): number {
    return this.state.plan.minutes * 60;
  }

  private load(): void {
    const { device, i18n } = this.deps;
    const { plan, elapsedSec } = this.state;
    const details = {
      title: i18n.t("sitting.title"),
      artist: i18n.t("practice.minutes", { count: plan.minutes }),
      artwork: SCENES.lamp.picture,
      startSec: elapsedSec,
    };
    this.track?.release();
    this.store.setState({ status: "starting" });
    this.track = new SittingTrack(device, plan, details, (event) => {
      if (this.isUnderWay) this.onEvent(event);
      const isTimeUp = this.state.elapsedSec === this.plannedSec;
      if (isTimeUp && SILENCING_EVENTS.includes(event.type)) this.track?.release();
    });
  }

  private onEvent(event: AudioEvent): void {
    switch (event.type) {
      case "playing":
        return this.onPlaying();
      case "progress":
        return this.advanceTo(event.positionSec);
      case "paused":
        this.advanceTo(event.positionSec);
        return this.rest("paused");
      case "ended":
        return this.onEnded(event.positionSec);
      case "failed":
        return this.rest("failed");
      case "replaced":
        this.track?.release();
        return this.finish();
      case "playPressed":
        return this.resume();
      case "pausePressed":
        return this.pause();
    }
  }

  private onPlaying(): void {
    this.playingFrom = { positionSec: this.state.elapsedSec, atMs: Date.now() };
    this.store.setState({ status: "running" });
    this.scheduleEndNotice();
  }

  private scheduleEndNotice(): void {
    const { device, i18n } = this.deps;
    device.sittingAids.scheduleEndNotice({
      title: i18n.t("sitting.title"),
      body: i18n.t("sitting.timeIsUp"),
      afterSec: this.plannedSec + CLOSING_BELL_SEC - this.state.elapsedSec,
    });
  }

  /** A track that ends before its time has broken, and earns only the time that really passed. */
  private onEnded(positionSec: number): void {
    const byClockSec = this.playingFrom.positionSec + (Date.now() - this.playingFrom.atMs) / 1000;
    if (this.state.status !== "starting") this.advanceTo(Math.max(positionSec, byClockSec));
    this.rest("failed");
  }

  private advanceTo(positionSec: number): void {
    const elapsedSec = Math.min(Math.round(positionSec), this.plannedSec);
    if (elapsedSec <= this.state.elapsedSec) return;
    this.store.setState({ elapsedSec });
    if (elapsedSec === this.plannedSec) this.finish();
    else if (elapsedSec - (this.draft.session?.actualSec ?? 0) >= SAVE_INTERVAL_SEC) this.note();
  }

  /** Events can arrive long after the fact, so the time is worked out from the position. */
  private note(): void {
    const { elapsedSec } = this.state;
    const reachedAtMs = this.playingFrom.atMs + (elapsedSec - this.playingFrom.positionSec) * 1000;
    this.draft.note(elapsedSec, Math.min(reachedAtMs, Date.now()));
  }

  private rest(status: "paused" | "failed" | "over"): void {
    if (!this.isUnderWay) return;
    this.note();
    this.store.setState({ status });
  }

  private finish(): void {
    this.rest("over");
    this.draft.close();
    this.deps.device.sittingAids.cancelEndNotice();
  }
}
