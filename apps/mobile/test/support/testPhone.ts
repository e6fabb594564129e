import { randomUUID } from "node:crypto";
import type { Language } from "@savana/core";
import { createFakeApi, type FakeApi, type FakeRequest } from "../../../../test/fakeApi";
import type { Device, NetworkState } from "../../src/device/device";
import type { Services } from "../../src/services/services";
import { Supervisor } from "../../src/services/supervisor";
import { Emitter } from "../../src/stores/emitter";
import { FakeAudio } from "./fakeAudio";
import { FakeBackgroundTask, FakeNewsNotices } from "./fakeBackground";
import { FakeCrashes } from "./fakeCrashes";
import { createFakeFiles } from "./fakeFiles";
import { createFakeHttp, type Wire } from "./fakeHttp";
import { createFakePictures } from "./fakePictures";
import { createFakeReminders } from "./fakeReminders";
import { createFakeSittingAids } from "./fakeSittingAids";
import { createFakeSecrets, createFakeStorage } from "./fakeStorage";
import { createFakeWidgets } from "./fakeWidgets";
import { pass } from "./time";

const NETWORKS = {
  wifi: { isConnected: true, isMetered: false },
  mobileData: { isConnected: true, isMetered: true },
  none: { isConnected: false, isMetered: true },
};

/** What lasts only from one start of the app until it is killed. */
class Run {
  isAlive = true;
  readonly network = new Emitter<NetworkState>();
  readonly foreground = new Emitter<boolean>();
  readonly links = new Emitter<string>();
  readonly backPresses = new Emitter();

  /** Once the app is killed, whatever its leftover timers ask of `part` is never done. */
  whileAlive<Part extends object>(part: Part): Part {
    const neverDone = (): Promise<never> => new Promise(() => undefined);
    return new Proxy(part, {
      get: (target, key) => (this.isAlive ? Reflect.get(target, key) : neverDone),
    });
  }
}

export interface PhoneOptions {
  /** Give two phones the same one to let them sync. */
  server?: FakeApi;
  language?: Language;
  /** Leaves onboarding to be done. */
  isFreshInstall?: boolean;
}

/** The app's real services on a pretend phone, talking to the in-memory API. */
export class TestPhone {
  supervisor!: Supervisor;
  services!: Services;
  readonly audio = new FakeAudio();
  readonly stored = new Map<string, string>();
  readonly storedSecrets = new Map<string, string>();
  readonly storage = createFakeStorage(this.stored);
  readonly secrets = createFakeSecrets(this.storedSecrets);
  readonly files = createFakeFiles();
  readonly sittingAids = createFakeSittingAids();
  readonly reminders = createFakeReminders();
  readonly backgroundTask = new FakeBackgroundTask();
  readonly newsNotices = new FakeNewsNotices();
  readonly widgets = createFakeWidgets();
  readonly pictures = createFakePictures();
  readonly crashes = new FakeCrashes();
  readonly requests: FakeRequest[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedFileUrls: string[] = [];
  readonly openedUrls: string[] = [];
  readonly setTheme = jest.fn();
  isDisplayKeptOn = false;
  lightTaps = 0;
  /** Replace it to drop, delay, repeat or garble requests. */
  wire: Wire = (request) => this.server.handle(request);

  private network = NETWORKS.wifi;
  private isForeground = true;
  private run = new Run();

  constructor(readonly server: FakeApi) {}

  /** Ends the app at once, with no chance to save. */
  kill(): void {
    this.run.isAlive = false;
    this.audio.unload();
  }

  async restart(): Promise<void> {
    this.relaunch();
    this.services = await this.supervisor.start();
    await pass();
  }

  /** Like `restart`, but it leaves starting the services to the first screen. */
  relaunch(): void {
    this.kill();
    const run = (this.run = new Run());
    const line = run.whileAlive({ send: (request: FakeRequest) => this.send(request) });
    this.supervisor = new Supervisor(
      this.deviceFor(run),
      createFakeHttp((request) => line.send(request)),
    );
  }

  setNetwork(kind: keyof typeof NETWORKS): void {
    this.network = NETWORKS[kind];
    this.audio.canStream = this.network.isConnected;
    this.run.network.emit(this.network);
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.run.foreground.emit(isForeground);
  }

  openLink(url: string): void {
    this.run.links.emit(url);
  }

  pressBack(): void {
    this.run.backPresses.emit();
  }

  private send: Wire = async (request) => {
    if (!this.network.isConnected) throw new Error("No network");
    this.requests.push(request);
    return this.wire(request);
  };

  private deviceFor(run: Run): Device {
    return {
      audio: run.whileAlive({
        prepare: this.audio.prepare,
        load: this.audio.load.bind(this.audio),
      }),
      storage: run.whileAlive(this.storage),
      secrets: run.whileAlive(this.secrets),
      files: run.whileAlive(this.files),
      sittingAids: run.whileAlive(this.sittingAids),
      reminders: run.whileAlive(this.reminders),
      widgets: run.whileAlive(this.widgets),
      backgroundTask: this.backgroundTask,
      newsNotices: this.newsNotices,
      pictures: this.pictures,
      network: {
        watch: (listener) => {
          listener(this.network);
          return run.network.subscribe(listener);
        },
      },
      lifecycle: {
        isForeground: () => this.isForeground,
        onForegroundChange: (listener) => run.foreground.subscribe(listener),
        onBackPress: (listener) => run.backPresses.subscribe(listener),
        onLink: (listener) => run.links.subscribe(listener),
      },
      crashes: this.crashes,
      appVersion: "1.0.0",
      newId: randomUUID,
      setTheme: this.setTheme,
      keepDisplayOn: () => {
        this.isDisplayKeptOn = true;
        return () => void (this.isDisplayKeptOn = false);
      },
      tapLightly: () => void (this.lightTaps += 1),
      shareText: async (text) => void this.sharedTexts.push(text),
      shareTextFile: async (url) => void this.sharedFileUrls.push(url),
      openUrl: async (url) => void this.openedUrls.push(url),
    };
  }
}

export async function startPhone(options: PhoneOptions = {}): Promise<TestPhone> {
  const phone = new TestPhone(options.server ?? createFakeApi());
  await phone.restart();
  if (!options.isFreshInstall) {
    phone.services.settings.setState({ language: options.language ?? "en" });
    phone.services.settings.setState({ hasOnboarded: true });
  }
  return phone;
}
