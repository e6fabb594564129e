import type { AxiosInstance } from "axios";
import type { Device } from "../device/device";
import { type Account, createAccount } from "./account/account";
import { type Community, createCommunity } from "./community/community";
import { createDaily, type Daily } from "./daily/daily";
import { createDownloads, type Downloads } from "./downloads/downloads";
import { createFoundation, type Foundation } from "./foundation";
import { createNotes, type Notes } from "./notes/notes";
import { createPlayback, type Playback } from "./playback/playback";
import { createPractice, type Practice } from "./practice/practice";
import { createReading, type Reading } from "./reading/reading";

/** Everything that runs outside React, and so goes on with no screen mounted. */
export interface Services extends Foundation {
  account: Account;
  community: Community;
  daily: Daily;
  downloads: Downloads;
  notes: Notes;
  playback: Playback;
  practice: Practice;
  reading: Reading;
}

/** Each service declares what it stores when it is created, and starts work on `owner.opened`. */
export async function startServices(device: Device, http: AxiosInstance): Promise<Services> {
  const foundation = createFoundation(device, http);
  const downloads = createDownloads(foundation);
  const playback = createPlayback(foundation, downloads);
  const services = {
    ...foundation,
    downloads,
    playback,
    account: createAccount(foundation, playback),
    community: createCommunity(foundation),
    daily: createDaily(foundation, playback),
    notes: createNotes(foundation),
    practice: createPractice(foundation, playback),
    reading: createReading(foundation, downloads),
  };

  await foundation.phoneStorage.open("phone");
  await foundation.owner.open();
  return services;
}
