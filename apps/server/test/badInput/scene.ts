import { randomUUID } from "node:crypto";
import { storeMedia } from "../../src/media/mediaFiles";
import { insertItem, insertRow } from "../support/builders";
import { writeComment, writePost } from "../support/community";
import { dayAt } from "../support/records";
import type { TestServer } from "../support/testServer";
import { createUploader, uploadIdOf } from "../support/uploader";

type Content = "talk" | "draft" | "series" | "quote" | "openUpload" | "finishedUpload";
type Community = "caller" | "member" | "ownPost" | "othersPost" | "comment";

/** An editor, who may call every route, and one of everything that a request can refer to. */
export interface Scene {
  accessToken: string;
  mediaKey: string;
  ids: Record<Content | Community, string>;
}

let daysTaken = 0;

/** A day that has no quote yet. */
export function freeDay(): string {
  return dayAt((daysTaken += 1));
}

export async function setScene(server: TestServer): Promise<Scene> {
  const { database, settings, url } = server;
  const caller = await server.member("editor");
  const member = await server.member("moderator");
  const ownPost = await writePost(caller);
  const uploader = createUploader(url, caller.accessToken);
  const { key: mediaKey } = await storeMedia(settings.mediaDirectory, "mp3", "a recording");
  const ids = {
    caller: caller.id,
    member: member.id,
    ownPost: ownPost.id,
    othersPost: (await writePost(member)).id,
    comment: (await writeComment(caller, ownPost)).id,
    talk: (await insertItem(database, { mediaKey })).id,
    draft: (await insertItem(database, { status: "draft", publishedAt: null })).id,
    series: randomUUID(),
    quote: randomUUID(),
    openUpload: uploadIdOf((await uploader.start(1000)).headers.get("location") ?? ""),
    finishedUpload: await uploader.upload(Buffer.from("a recording")),
  };
  await insertRow(database, "series", { id: ids.series, titleEn: "A series" });
  const quote = { id: ids.quote, textEn: "A quote", source: "A book", showOn: freeDay() };
  await insertRow(database, "quotes", quote);
  return { accessToken: caller.accessToken, mediaKey, ids };
}
