import { randomUUID } from "node:crypto";
import sharp from "sharp";
import {
  aFavourite,
  aLog,
  aNote,
  aPosition,
  aReadingPlace,
  aReturnPoint,
  aSadhuMark,
  aSitting,
  at,
  dayAt,
} from "../support/records";
import type { Route } from "../support/servedRoutes";
import type { RawRequest } from "./rawRequest";
import { freeDay, type Scene } from "./scene";

type Examples = Record<string, Partial<RawRequest>>;

const PICTURE = await sharp({ create: { width: 8, height: 8, channels: 3, background: "orange" } })
  .png()
  .toBuffer();

const CONTENT_FILTER = { kind: "talk", topic: "Virtue", year: 2020, length: "long" };

function listenerExamples({ ids }: Scene): Examples {
  const email = `${randomUUID()}@example.org`;
  return {
    "POST /auth/code/request": { body: { email, language: "si" } },
    "POST /auth/code/verify": { body: { email, code: "004217" } },
    "POST /auth/refresh": { body: { refreshToken: "a token" } },
    "POST /auth/sign-out": { body: { refreshToken: "a token" } },
    "POST /delete-account": { body: { email } },
    "POST /delete-account/confirm": { body: { email, code: "004217" } },
    "PATCH /account": {
      body: { displayName: "A name", language: "en", reminderTime: "05:30", wifiOnly: true },
    },
    "GET /content": { query: { ...CONTENT_FILTER, q: "talk", ids: ids.talk, limit: 5 } },
    "GET /content-count": { query: { seriesId: ids.series } },
    "GET /content-ids": { query: { order: "longest" } },
    "GET /content-facets": { query: { speaker: "The Abbot" } },
    "GET /content-search": { query: { q: "talk" } },
    "GET /topics": { query: { kind: "talk" } },
    "GET /quotes/today": { query: { date: freeDay() } },
    "GET /quotes/upcoming": { query: { date: dayAt(0) } },
    "GET /talk/:id": { query: { t: 310, lang: "en" } },
    "POST /crash-reports": {
      body: {
        kind: "screen",
        errorName: "TypeError",
        frames: ["draw@1:20"],
        components: ["Home@1:10"],
        appVersion: "1.0.0",
        system: "android 34",
      },
    },
    "POST /auth/deleted-accounts": {
      body: { accounts: [{ id: ids.talk, createdAt: "2025-03-03T00:00:00.000Z" }] },
    },
    "GET /sync/pull": { query: { since: 0, limit: 5 } },
    "POST /sync/push": {
      body: {
        notes: [aNote(ids.talk), aNote(ids.talk, { deletedAt: at(1) })],
        listeningLogs: [aLog(ids.talk, { seconds: 400 })],
        meditationSessions: [aSitting({ itemId: ids.talk }), aSitting({ day: undefined })],
        playbackStates: [aPosition(ids.talk, { completed: true })],
        readingPositions: [aReadingPlace(ids.talk)],
        returnPoints: [aReturnPoint(ids.talk)],
        favourites: [aFavourite(ids.talk)],
        sadhuMarks: [aSadhuMark(ids.talk)],
      },
    },
  };
}

function communityExamples({ ids }: Scene): Examples {
  const id = randomUUID();
  const body = "A reflection on the breath.";
  const post = { title: "A title", body, linkedItemId: ids.talk, linkedPositionSec: 310 };
  const feedFilter = {
    mine: "true",
    following: "true",
    answered: "true",
    q: "breath",
    order: "moment",
  };
  const target = { targetType: "post", targetId: ids.othersPost };
  return {
    "GET /posts": { query: { ...feedFilter, linkedItemId: ids.talk, limit: 5 } },
    "GET /posts/count": { query: { linkedItemId: ids.talk, after: at(0) } },
    "POST /posts/states": { body: { ids: [ids.ownPost] } },
    "GET /posts/:id/comments": { query: { at: "new", since: 0, limit: 5 } },
    "GET /posts/:id/new-comments": { query: { since: 0 } },
    "PUT /posts/:id/read": { body: { upTo: 1 } },
    "PUT /posts/:id/subscription": { body: { subscription: "muted" } },
    "GET /inbox": { query: { unreadAfter: 0, limit: 5 } },
    "POST /posts": { body: { id, ...post } },
    "PATCH /posts/:id": { body: { ...post, editedAt: at(0) } },
    "GET /comments": { query: { postId: ids.ownPost, limit: 5 } },
    "POST /comments": { body: { id, postId: ids.ownPost, parentId: ids.comment, body } },
    "PATCH /comments/:id": { body: { body, editedAt: at(0) } },
    "GET /reactions/:postId": { query: { type: "sadhu", limit: 5 } },
    "PUT /reactions/:postId": { body: { type: "sadhu" } },
    "GET /inbox/unread": { query: { allDecisions: "true" } },
    "POST /inbox/read": { body: { upToId: 1 } },
    "POST /reports": { body: { ...target, reason: "other", note: "A note" } },
    "GET /moderation/items": { query: { status: "hidden", limit: 5 } },
    "POST /moderation/actions": {
      body: { ...target, action: "hide", reason: "unkind", editedAt: at(0) },
    },
    "POST /moderation/suspensions": {
      body: { userId: ids.member, days: 7, reason: "unkind", target },
    },
  };
}

function editorExamples({ ids, mediaKey }: Scene): Examples {
  const titles = { titleSi: "දේශනාව", titleEn: "A title", descriptionEn: "A description" };
  const filing = { speaker: "The Abbot", seriesId: ids.series, status: "published" };
  const dates = { givenOn: dayAt(0), publishedAt: at(0) };
  const item = { ...titles, ...filing, ...dates, topics: ["Virtue"], seriesPosition: 1 };
  const quote = { showOn: freeDay(), textSi: "ගාථාව", textEn: "A verse", source: "A book" };
  const day = { ...titles, descriptionSi: null, heldOn: dayAt(0), isPoya: true, itemId: ids.talk };
  const part = { "content-type": "application/offset+octet-stream", "upload-offset": "0" };
  return {
    "GET /previews/:mediaKey": { query: { expires: 1, signature: "0".repeat(64) } },
    "GET /editor/content": { query: { q: "talk", kind: "talk", status: "draft", limit: 5 } },
    "POST /editor/content": { body: { ...item, id: randomUUID(), kind: "book", bodyEn: "A text" } },
    "PATCH /editor/content/:id": { body: { ...item, mediaKey, durationSec: 3600 } },
    "PATCH /editor/content": { body: { ...filing, items: [{ id: ids.draft }], addTopic: "Joy" } },
    "PUT /editor/content/:id/cover": { headers: { "content-type": "image/png" }, body: PICTURE },
    "GET /editor/members": { query: { q: "example", limit: 5 } },
    "PATCH /editor/members/:id": { body: { role: "listener" } },
    "PUT /editor/labels": { body: { type: "topic", name: "Joy", nameSi: "ප්‍රීතිය", nameEn: "Joy" } },
    "POST /editor/series": { body: { ...titles, descriptionSi: null } },
    "PUT /editor/series/:id": { body: { ...titles, descriptionSi: null, version: 1 } },
    "GET /editor/catalogue": {
      query: { q: "talk", year: 2020, seriesId: ids.series, order: "fileName" },
    },
    "PATCH /editor/catalogue": { body: { changes: [{ ...item, id: ids.talk, version: 1 }] } },
    "POST /editor/labels/merge": { body: { type: "topic", from: "Gladness", into: "Joy" } },
    "PUT /editor/series/:id/cover": { headers: { "content-type": "image/png" }, body: PICTURE },
    "GET /days": { query: { date: dayAt(0) } },
    "GET /editor/days": { query: { year: 2025 } },
    "POST /editor/days": { body: day },
    "PUT /editor/days/:id": { body: day },
    "GET /editor/quotes": { query: { month: "2025-03" } },
    "POST /editor/quotes": { body: quote },
    "PUT /editor/quotes/:id": { body: quote },
    "POST /editor/quotes/taken-days": { body: { days: [dayAt(0)] } },
    "POST /editor/quotes/import": { body: { quotes: [quote] } },
    "POST /editor/uploads": { headers: { "upload-length": "1000" } },
    "PATCH /editor/uploads/:id": { headers: part, body: Buffer.from("a part") },
    "POST /editor/recordings": { body: { uploadId: ids.finishedUpload, fileName: "A talk.mp3" } },
  };
}

function parameterFor(path: string, { ids, mediaKey }: Scene): string {
  const parameters: [RegExp, string][] = [
    [/^\/(media|previews)/, mediaKey],
    [/^\/(posts|reactions)/, ids.ownPost],
    [/^\/comments/, ids.comment],
    [/:userId|members/, ids.member],
    [/series/, ids.series],
    [/quotes/, ids.quote],
    [/uploads/, ids.openUpload],
    [/^\/editor/, ids.draft],
  ];
  return parameters.find(([pattern]) => pattern.test(path))?.[1] ?? ids.talk;
}

/** A well-formed request. A route that takes a body or its own query needs an example above. */
export function validRequest(route: Route, scene: Scene): RawRequest {
  const all = { ...listenerExamples(scene), ...communityExamples(scene), ...editorExamples(scene) };
  const example = all[`${route.method} ${route.path}`];
  const headers = { authorization: `Bearer ${scene.accessToken}`, "tus-resumable": "1.0.0" };
  return {
    ...route,
    parameter: parameterFor(route.path, scene),
    query: { limit: 5 },
    ...example,
    headers: { ...headers, ...example?.headers },
  };
}
