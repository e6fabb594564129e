import {
  type ContentItem,
  formatClock,
  formatDate,
  inLanguage,
  type Language,
  listedAt,
  pictureOf,
  talkLink,
  talkPagePath,
  type TalkPageQuery,
} from "@savana/core";
import { htmlEscape } from "escape-goat";
import { renderWebPage } from "../http/webPage";

const WORDING = {
  en: {
    name: "English",
    from: (time: string) => `From ${time}`,
    open: "Open in Savana",
    openHint: "If you have the app, it will keep your place.",
    missing: "This talk is not available",
    missingHint: "It may have been taken down, or the link may be incomplete.",
  },
  si: {
    name: "සිංහල",
    from: (time: string) => `${time} සිට`,
    open: "සවන යෙදුමෙන් විවෘත කරන්න",
    openHint: "ඔබ සතුව යෙදුම තිබේ නම්, එය ඔබ නැවතුණු තැන මතක තබා ගනී.",
    missing: "මෙම දේශනාව ලබාගත නොහැක",
    missingHint: "එය ඉවත් කර තිබිය හැක, නැතහොත් සබැඳිය අසම්පූර්ණ විය හැක.",
  },
};

function previewTags(tags: Record<string, string>): string {
  const openGraph = Object.entries(tags).map(
    ([name, content]) => htmlEscape`<meta property="og:${name}" content="${content}">`,
  );
  return [...openGraph, '<meta name="twitter:card" content="summary">'].join("\n");
}

export function talkPage(talk: ContentItem, query: TalkPageQuery, publicUrl: string): string {
  const language = query.lang;
  const otherLanguage = language === "si" ? "en" : "si";
  const words = WORDING[language];
  const atSec = query.t !== undefined && query.t < (talk.durationSec ?? 0) ? query.t : undefined;

  const title = inLanguage(talk, "title", language);
  const byline = [
    inLanguage(talk, "speaker", language),
    formatDate(listedAt(talk), language),
    atSec && words.from(formatClock(atSec)),
  ]
    .filter(Boolean)
    .join(" · ");
  const { coverKey } = pictureOf(talk);
  const picturePath = coverKey
    ? `/media/${coverKey}`
    : `/talk/${talk.seriesId ?? talk.id}/scene.png`;
  const audioPath = `/media/${talk.mediaKey}`;

  return renderWebPage({
    language,
    title,
    headHtml: previewTags({
      type: "website",
      site_name: "Savana",
      title,
      description: byline,
      url: publicUrl + talkPagePath(talk.id, language, atSec),
      image: publicUrl + picturePath,
      audio: publicUrl + audioPath,
    }),
    // The audio loads only once it is played, since the visitor may be on metered data.
    bodyHtml: htmlEscape`<img src="${picturePath}" alt="" style="aspect-ratio: 4 / 3; object-fit: cover">
<h1>${title}</h1>
<p class="muted">${byline}</p>
<audio controls preload="none" src="${audioPath}#t=${atSec ?? 0}"></audio>
<a class="button" href="${talkLink(talk.id, atSec)}">${words.open}</a>
<p class="muted">${words.openHint}</p>
<p style="white-space: pre-line">${inLanguage(talk, "description", language)}</p>
<a lang="${otherLanguage}" href="${talkPagePath(talk.id, otherLanguage, atSec)}">${WORDING[otherLanguage].name}</a>`,
  });
}

export function missingTalkPage(language: Language): string {
  const { missing, missingHint } = WORDING[language];
  const bodyHtml = htmlEscape`<h1>${missing}</h1><p class="muted">${missingHint}</p>`;
  return renderWebPage({ language, title: missing, bodyHtml });
}
