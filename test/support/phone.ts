import { createRequire } from "node:module";
import path from "node:path";
import type { Locator, Page } from "@playwright/test";
import type { Language } from "@savana/core";
import type { TFunction } from "i18next";
import type * as Strings from "../../apps/mobile/src/i18n/createI18n";
import { LOCAL_DIRECTORY } from "../../dev/paths";

// Node sees the phone app as CommonJS, as Expo's tools need it to be.
const require = createRequire(import.meta.url);
const { createI18n } = require("../../apps/mobile/src/i18n/createI18n") as typeof Strings;

export interface PhoneOptions {
  apiUrl: string;
  previewUrl: string;
  language?: Language;
  /** A phone that is 390 wide is 844 high, and the others are 640. */
  width?: 390 | 360 | 320;
  /** The system's theme. */
  theme?: "light" | "dark";
  /** Starts at onboarding. Otherwise the app opens on Home, as a guest. */
  isFreshInstall?: boolean;
}

export interface Sound {
  positionSec: number;
  startedAtSec: number;
  speed: number;
  isPlaying: boolean;
  url: string;
}

/** The phones that `npm run screens` photographs. */
export const PHONES_PHOTOGRAPHED = [
  { language: "en", width: 390 },
  { language: "si", width: 360, theme: "dark" },
  { language: "si", width: 320 },
] as const;

const NOTE_WHERE_AUDIO_STARTS = `addEventListener("playing", ({ target }) => {
  target.dataset.startedAtSec ??= Math.floor(target.currentTime);
}, { capture: true });`;

/** The app in Chromium, driven as a person would drive it. */
export class Phone {
  /** The app's own strings, in this phone's language. */
  readonly t: TFunction;

  private constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly theme: string,
  ) {
    this.t = createI18n(language).t;
  }

  static async install(page: Page, options: PhoneOptions): Promise<Phone> {
    const { language = "en", width = 390, theme = "light" } = options;
    await page.emulateMedia({ colorScheme: theme });
    await page.setViewportSize({ width, height: width === 390 ? 844 : 640 });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 32, bottom: 16 } });

    await page.addInitScript(`window.savanaApiUrl = "${options.apiUrl}"`);
    await page.addInitScript(NOTE_WHERE_AUDIO_STARTS);
    if (!options.isFreshInstall) {
      const settings = JSON.stringify({ state: { hasOnboarded: true, language } });
      await page.addInitScript(`localStorage["phone/settings"] ??= '${settings}'`);
    }
    page.on("pageerror", (error) => console.error("The app threw:", error));
    await page.goto(options.previewUrl);
    return new Phone(page, language, theme);
  }

  /** A string must be the control's whole name. A pattern may match a part of it. */
  control(role: Parameters<Page["getByRole"]>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** The first match that is showing. Screens left behind stay in the page, hidden. */
  text(text: string | RegExp): Locator {
    const showing = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(showing).first();
  }

  async press(name: string | RegExp): Promise<void> {
    await this.control("button", name).first().click();
  }

  async openTab(tab: "Home" | "Library" | "Meditate" | "Community" | "Me"): Promise<void> {
    await this.control("tab", new RegExp(`^${this.t(`tabs.${tab}`)}(,|$)`))
      .last()
      .click();
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate((link) => (location.hash = link), url);
  }

  async setMobileData(isOn: boolean): Promise<void> {
    await this.page.evaluate(`setMobileData(${isOn})`);
  }

  /** What the audio element is really doing, or null if nothing is loaded. */
  sound(): Promise<Sound | null> {
    return this.page.evaluate(() => {
      const audio = document.querySelector<HTMLAudioElement>("audio#player");
      if (!audio) return null;
      const isPlaying = !audio.paused && audio.readyState >= audio.HAVE_FUTURE_DATA;
      return {
        positionSec: audio.currentTime,
        startedAtSec: Number(audio.dataset.startedAtSec),
        speed: audio.playbackRate,
        isPlaying,
        url: audio.currentSrc,
      };
    });
  }

  /** Saves a picture under .local/screens, once sheets have slid in and pictures have loaded. */
  async photograph(name: string): Promise<void> {
    await this.page.waitForTimeout(700);
    const file = `${name}.${this.language}-${this.page.viewportSize()?.width}-${this.theme}.png`;
    await this.page.screenshot({ path: path.join(LOCAL_DIRECTORY, "screens", file) });
  }
}
