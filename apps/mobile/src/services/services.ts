import type { AxiosInstance } from "axios";
import type { Device } from "../device/device";
import { Monastery } from "./about/monastery";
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
  monastery: Monastery;
  notes: Notes;
  playback: Playback;
  practice: Practice;
  reading: Reading;
}

/** Each service declares what it stores when it is created, and starts work on `owner.opened`. */
export function createServices(device: Device, http: AxiosInstance): Services {
  const foundation = createFoundation(device, http);
  const downloads = createDownloads(foundation);
  const playback = createPlayback(foundation, downloads);
  return {
    ...foundation,
    downloads,
    playback,
    account: createAccount(foundation, playback),
    community: createCommunity(foundation),
    daily: createDaily(foundation, playback),
    monastery: new Monastery(foundation),
    notes: createNotes(foundation),
    practice: createPractice(foundation, playback),
    reading: createReading(foundation, downloads),
  };
}

/** Reads what the phone has stored, which sets the services to work. */
export async function openServices({ phoneStorage, owner }: Services): Promise<void> {
  await phoneStorage.open("phone");
  await owner.open();
}
