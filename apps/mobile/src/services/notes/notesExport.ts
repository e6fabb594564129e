import {
  type ContentSummary,
  formatClock,
  formatDate,
  inLanguage,
  listedAt,
  type Note,
  talkPagePath,
} from "@savana/core";
import type { i18n as I18n } from "i18next";
import type { Device } from "../../device/device";
import type { Settings } from "../../stores/settings";
import type { ApiClient } from "../api/apiClient";
import { fetchItemsById } from "../api/contentApi";
import { groupByTalk, type NoteGroup } from "./noteGroups";
import { talkTitleOf } from "./noteText";

const PATH = "exports/savana-notes.txt";
// Without it, some text viewers guess another encoding and garble the Sinhala.
const BYTE_ORDER_MARK = "\uFEFF";
const RULE = "-".repeat(24);

interface Dependencies {
  api: ApiClient;
  device: Pick<Device, "files" | "shareTextFile">;
  i18n: I18n;
  settings: Settings;
}

/** Hands notes to the share sheet as one text file. */
export class NotesExport {
  constructor(private readonly deps: Dependencies) {}

  async share(notes: Note[]): Promise<void> {
    const { api, device, i18n } = this.deps;
    const groups = groupByTalk(notes);
    const talkIds = groups.map(({ newest }) => newest.itemId);
    // The server adds only each talk's teacher and date, so the notes come out without it too.
    const talks = await fetchItemsById(api, talkIds).catch(() => []);
    const talksById = new Map(talks.map((talk) => [talk.id, talk]));
    const title = i18n.t("notes.title");
    const sections = groups.map((group) => this.section(group, talksById.get(group.newest.itemId)));
    const text = `${BYTE_ORDER_MARK}${[title, ...sections].join(`\n\n${RULE}\n`)}\n`;

    await device.files.remove(PATH);
    await device.files.append(PATH, new TextEncoder().encode(text));
    await device.shareTextFile(device.files.urlOf(PATH), title);
  }

  /** The receiving app may read the file late, so it stays until the next start or the next owner. */
  deleteFile(): void {
    this.deps.device.files.remove(PATH).catch(() => undefined);
  }

  /** `talk` is missing offline, or once it is unpublished. Its notes still hold its title. */
  private section({ newest, notes }: NoteGroup, talk: ContentSummary | undefined): string {
    const { api, i18n, settings } = this.deps;
    const { language } = settings.getState();
    const heading = talk
      ? [
          inLanguage(talk, "title", language),
          inLanguage(talk, "speaker", language),
          formatDate(listedAt(talk), language),
        ]
      : [talkTitleOf(newest, language)];
    const entries = notes.map(({ itemId, positionSec, createdAt, text }) => [
      i18n.t("notesExport.moment", {
        time: formatClock(positionSec),
        date: formatDate(createdAt, language),
      }),
      text,
      api.urlOf(talkPagePath(itemId, language, positionSec)),
    ]);
    return [heading, ...entries].map((lines) => lines.filter(Boolean).join("\n")).join("\n\n");
  }
}
