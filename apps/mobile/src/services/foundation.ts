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
import { StorageArea } from "../stores/storage/storageArea";
import { ApiClient } from "./api/apiClient";
import { Clock } from "./clock";
import { Connection } from "./connection";
import { createQueryClient } from "./queries/queryClient";
import { SavedQueries } from "./queries/savedQueries";

/** What every area's service builds on. */
export interface Foundation {
  device: Device;
  /** Belongs to the phone, whoever uses it. */
  phoneStorage: StorageArea;
  /** Belongs to the present owner. */
  ownerStorage: StorageArea;
  owner: Owner;
  settings: Settings;
  records: Records;
  clock: Clock;
  api: ApiClient;
  connection: Connection;
  queryClient: QueryClient;
  savedQueries: SavedQueries;
  i18n: I18n;
  overlays: Overlays;
}

export function createFoundation(device: Device, http: AxiosInstance): Foundation {
  const phoneStorage = new StorageArea(device.storage);
  const ownerStorage = new StorageArea(device.storage);
  const owner = new Owner(phoneStorage, ownerStorage);
  const settings = createSettings(phoneStorage);
  const clock = new Clock(phoneStorage.value("clockErrorMs", z.number(), 0));
  const api = new ApiClient(http, clock);
  const connection = new Connection(device, api);
  const queryClient = createQueryClient(connection, device.lifecycle);
  const i18n = createI18n(settings.language.get());
  const overlays = new Overlays();

  settings.language.store.subscribe(() => void i18n.changeLanguage(settings.language.get()));
  for (const area of [phoneStorage, ownerStorage]) {
    area.writeFailed.subscribe(() => overlays.toast(i18n.t("errors.couldNotSave")));
  }

  return {
    device,
    phoneStorage,
    ownerStorage,
    owner,
    settings,
    records: createRecords(ownerStorage),
    clock,
    api,
    connection,
    queryClient,
    savedQueries: new SavedQueries(queryClient, ownerStorage),
    i18n,
    overlays,
  };
}
