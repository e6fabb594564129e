import type { QueryClient } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";
import type { i18n as I18n } from "i18next";
import { z } from "zod";
import type { Device } from "../device/device";
import { createI18n } from "../i18n/createI18n";
import { Overlays } from "../stores/overlays";
import { Owner } from "../stores/owner";
import { createRecords, type Records } from "../stores/records";
import { createSettings, type Settings } from "../stores/settings";
import { sliceOf } from "../stores/slice";
import type { CachedStorage } from "../stores/storage/cachedStorage";
import { StorageArea } from "../stores/storage/storageArea";
import { Monastery } from "./about/monastery";
import { Account } from "./account/account";
import { ApiClient } from "./api/apiClient";
import { BackgroundWork } from "./backgroundWork";
import { Clock } from "./clock";
import { type Community, createCommunity } from "./community/community";
import { Connection } from "./connection";
import { MonasteryDays } from "./daily/monasteryDays";
import { Quotes } from "./daily/quotes";
import { Reminder } from "./daily/reminder";
import { WidgetUpdates } from "./daily/widgetUpdates";
import { Downloads } from "./downloads/downloads";
import { Favourites } from "./favourites";
import { RecentSearches } from "./library/recentSearches";
import { News } from "./news/news";
import { Notes } from "./notes/notes";
import { NotesExport } from "./notes/notesExport";
import { SadhuMarks } from "./notes/sadhuMarks";
import { Playback } from "./playback/playback";
import { ManualSittings } from "./practice/manualSittings";
import { Practice } from "./practice/practice";
import { createQueryClient } from "./queries/queryClient";
import { SavedQueries } from "./queries/savedQueries";
import { Reading } from "./reading/reading";
import { ProfileSync } from "./sync/profileSync";
import { RecordSync } from "./sync/recordSync";
import { Sync } from "./sync/sync";

/** Everything that runs outside React, and so goes on with no screen mounted. */
export interface Services {
  account: Account;
  api: ApiClient;
  backgroundWork: BackgroundWork;
  clock: Clock;
  community: Community;
  connection: Connection;
  device: Device;
  downloads: Downloads;
  favourites: Favourites;
  i18n: I18n;
  manualSittings: ManualSittings;
  monastery: Monastery;
  news: News;
  notes: Notes;
  notesExport: NotesExport;
  overlays: Overlays;
  owner: Owner;
  playback: Playback;
  practice: Practice;
  queryClient: QueryClient;
  quotes: Quotes;
  monasteryDays: MonasteryDays;
  reading: Reading;
  recentSearches: RecentSearches;
  records: Records;
  reminder: Reminder;
  savedQueries: SavedQueries;
  settings: Settings;
  sync: Sync;
}

/** Creates each service with what it uses, and sets them to work. */
export function startServices(
  device: Device,
  http: AxiosInstance,
  storage: CachedStorage,
): Services {
  const { files, lifecycle, newId } = device;
  const settings = createSettings(storage);
  const i18n = createI18n(settings.getState().language);
  const overlays = new Overlays();
  sliceOf(settings, (state) => state.language).subscribe((language) => {
    void i18n.changeLanguage(language);
  });
  storage.writeFailed.subscribe(() => overlays.toast(i18n.t("errors.couldNotSave")));

  const phoneStorage = new StorageArea(storage, "phone");
  const owner = new Owner(storage, phoneStorage, { beforeOwnerChange, afterOwnerChange });
  const ownerStorage = owner.storage;
  const records = createRecords(ownerStorage);

  const clock = new Clock(phoneStorage.value("clockErrorMs", z.number(), 0));
  const api = new ApiClient(http, clock, owner);
  const connection = new Connection(device, api);
  const queryClient = createQueryClient(connection, lifecycle);
  const savedQueries = new SavedQueries(queryClient, ownerStorage);

  const downloads = new Downloads({ api, connection, files, phoneStorage, settings });
  const playback = new Playback({
    api,
    clock,
    connection,
    device,
    downloads,
    i18n,
    overlays,
    owner,
    phoneStorage,
    queryClient,
    records,
    savedQueries,
    settings,
  });
  const { nextTalk, player } = playback;
  const practice = new Practice({
    clock,
    device,
    i18n,
    ownerStorage,
    phoneStorage,
    player,
    records,
  });
  const reading = new Reading({ api, clock, downloads, lifecycle, phoneStorage, records });
  const recentSearches = new RecentSearches(ownerStorage);
  const notesExport = new NotesExport({ api, device, i18n, settings });
  const favourites = new Favourites(records.favourites, clock);
  const manualSittings = new ManualSittings(records.meditationSessions, clock, newId);
  const sadhuMarks = new SadhuMarks(records.sadhuMarks, clock);
  const notes = new Notes(records.notes, sadhuMarks, ownerStorage, clock, newId);
  const community = createCommunity({
    api,
    clock,
    device,
    i18n,
    overlays,
    owner,
    queryClient,
    savedQueries,
  });

  const quotes = new Quotes(api, phoneStorage);
  const monasteryDays = new MonasteryDays(api, phoneStorage);
  const monastery = new Monastery(api, phoneStorage);
  const reminder = new Reminder(device, settings, phoneStorage, i18n);
  const widgetUpdates = new WidgetUpdates({ device, i18n, nextTalk, player, quotes, settings });

  const profileSync = new ProfileSync(api, owner, settings);
  const recordSync = new RecordSync(api, owner, records);
  const sync = new Sync({ connection, lifecycle, owner, player, profileSync, records, recordSync });
  playback.latestPositions.foundNewer.subscribe(() => void sync.now());
  const account = new Account({
    api,
    connection,
    i18n,
    lifecycle,
    overlays,
    owner,
    phoneStorage,
    player,
    secrets: device.secrets,
    settings,
    sync,
  });

  const news = new News({
    api,
    clock,
    device,
    i18n,
    monasteryDays,
    overlays,
    owner,
    phoneStorage,
    settings,
  });
  const backgroundWork = new BackgroundWork({
    connection,
    device,
    downloads,
    news,
    phoneStorage,
    player,
    sync,
  });

  function beforeOwnerChange(): void {
    sync.stop();
    playback.beforeOwnerChange();
    practice.beforeOwnerChange();
    reading.beforeOwnerChange();
    recentSearches.clear();
  }

  function afterOwnerChange(): void {
    // First, so that the requests which follow carry the new owner's token.
    account.afterOwnerChange();
    savedQueries.afterOwnerChange();
    community.reactions.afterOwnerChange();
    playback.afterOwnerChange();
    practice.afterOwnerChange();
    notesExport.deleteFile();
    widgetUpdates.sendAll();
    sync.start();
  }

  owner.start();
  void downloads.start();

  return {
    account,
    api,
    backgroundWork,
    clock,
    community,
    connection,
    device,
    downloads,
    favourites,
    i18n,
    manualSittings,
    monastery,
    news,
    notes,
    notesExport,
    overlays,
    owner,
    playback,
    practice,
    queryClient,
    quotes,
    monasteryDays,
    reading,
    recentSearches,
    records,
    reminder,
    savedQueries,
    settings,
    sync,
  };
}
