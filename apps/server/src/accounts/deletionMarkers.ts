// Each deleted account leaves an empty file, named by its id, in the media folder. The files outlive
// the database, so a restore can tell which of a backup's accounts have been deleted since.
import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { idSchema } from "@savana/core";

async function markerFolder(mediaDirectory: string): Promise<string> {
  const folder = path.join(mediaDirectory, "deleted-accounts");
  await mkdir(folder, { recursive: true });
  return folder;
}

export async function markAccountDeleted(mediaDirectory: string, id: string): Promise<void> {
  await writeFile(path.join(await markerFolder(mediaDirectory), id), "");
}

export async function deletedAccountIds(mediaDirectory: string): Promise<string[]> {
  const names = await readdir(await markerFolder(mediaDirectory));
  return names.filter((name) => idSchema.safeParse(name).success);
}
