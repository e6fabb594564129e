export type TextPart = { text: string } & (
  | { kind: "plain" }
  | { kind: "moment"; positionSec: number }
  | { kind: "link"; url: string; host: string }
);

// The host is plain ASCII with no user name before it, so it cannot pass for another.
const LINK =
  /\b(?:https?:\/\/|(?=www\.))([a-z0-9-]+(?:\.[a-z0-9-]+)+)(?::\d+)?(?:[/?#](?:\S*[^\s.,;:!?)"'”’])?)?/;
// "5:30 am" is a time of day.
const CLOCK = /(?<![\w:])\d{1,3}(?::[0-5]\d){1,2}(?!\w|:\d| ?[ap]\.?m\b)/;
const LINK_OR_CLOCK = new RegExp(`${LINK.source}|${CLOCK.source}`, "gi");

function partOf([text, host]: RegExpExecArray, durationSec: number | null): TextPart {
  if (host) {
    const url = /^www/i.test(text)
      ? `https://${text}`
      : text.replace(/^https?/i, (scheme) => scheme.toLowerCase());
    return { kind: "link", text, url, host: host.toLowerCase() };
  }
  const positionSec = text.split(":").reduce((total, part) => total * 60 + Number(part), 0);
  const isInTalk = durationSec !== null && positionSec <= durationSec;
  return isInTalk ? { kind: "moment", text, positionSec } : { kind: "plain", text };
}

/** Finds the web addresses in a member's text, and the moments in a talk of `durationSec`. */
export function splitText(text: string, durationSec: number | null): TextPart[] {
  const parts: TextPart[] = [];
  let end = 0;
  for (const match of text.matchAll(LINK_OR_CLOCK)) {
    parts.push({ kind: "plain", text: text.slice(end, match.index) }, partOf(match, durationSec));
    end = match.index + match[0].length;
  }
  parts.push({ kind: "plain", text: text.slice(end) });
  return parts.filter((part) => part.text !== "");
}
