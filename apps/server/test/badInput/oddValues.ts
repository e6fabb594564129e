import fc from "fast-check";

const oddText = fc.oneof(
  fc.constantFrom(
    ...["", " ", "\u0000", "a long text with \u0000 in it", "a lone half \uD83D of a pair"],
    ...["\u200D", "\u202Eright to left", "\uFEFF\uFFFF", "සූත්‍රය", "්්්්", "İßﬃ", "👨‍👩‍👧", "１２３４５６"],
    ...["%", "_", "\\", "\\u0000", "'; --", '{"a",}', "$1", "<script>", "a\r\nBcc: b@example.org"],
    ...["..", "../..", "__proto__", "constructor", "null", "NaN", "Infinity", "1e400", "0x10"],
  ),
  fc.string({ unit: "binary", maxLength: 40 }),
  // Lengths on either side of the limits. The last letter becomes three when it is normalised.
  fc
    .tuple(
      fc.constantFrom("a", "a ", "ස", "😀", "\u0301", "\uFB2C"),
      fc.constantFrom(40, 41, 120, 121, 200, 255, 1000, 3000, 20_000),
    )
    .map(([letter, count]) => letter.repeat(count)),
);

const oddNumber = fc.constantFrom(
  ...[0, -1, 0.5, 1e-7, 1e21, 1e308, 2 ** 15, 172_800, 172_801],
  ...[2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1 - 2 ** 53, 2 ** 63],
);

const oddDay = fc.constantFrom(
  ...["0000-01-01", "0001-01-01", "1899-12-31", "1900-01-01", "1969-12-31", "9999-12-31"],
  ...["2025-02-29", "1900-02-29", "2025-13-01", "+275760-09-13", "9999-12", "0000-01", "infinity"],
);

const oddInstant = fc
  .tuple(
    oddDay,
    fc.constantFrom("00:00:00", "23:59:59.999", "23:59:59.999999999", "23:59:60", "24:00:00"),
    fc.constantFrom("Z", "+23:59", "-23:59", ""),
  )
  .map(([day, time, zone]) => `${day}T${time}${zone}`);

const oddId = fc.constantFrom(
  "00000000-0000-0000-0000-000000000000",
  "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF",
);

export const oddValue = fc.oneof(
  { arbitrary: oddText, weight: 3 },
  fc.oneof(oddNumber, oddDay, oddInstant, oddId),
  fc.constantFrom(undefined, null, true, [], [null], {}, { toString: 1 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** A value of the same sort as a valid one, which has a chance of getting past validation. */
export function oddValueLike(valid: unknown, knownIds: string[]): fc.Arbitrary<unknown> {
  if (typeof valid === "number") return oddNumber;
  if (Array.isArray(valid)) {
    return fc.constantFrom(0, 2, 21, 2001).map((length) => Array<unknown>(length).fill(valid[0]));
  }
  if (typeof valid !== "string") return oddValue;
  if (/^[\da-f-]{36}$/.test(valid)) return fc.oneof(oddId, fc.constantFrom(...knownIds));
  if (/^\d{4}-/.test(valid)) return valid.includes("T") ? oddInstant : oddDay;
  return oddText;
}

/** Well-formed cursors that hold odd sort values. */
export const oddCursor = fc
  .oneof(oddValue, oddNumber, fc.tuple(fc.oneof(oddInstant, oddNumber), oddId))
  .map((place) => Buffer.from(JSON.stringify(place ?? null)).toString("base64url"));

export const oddEscape = fc.constantFrom("%", "%zz", "%00", "%C0%AF", "%ED%A0%80", "%2e%2e%2f", "");

const ODD_HEADERS = {
  authorization: ["", "Bearer", "Bearer a.b.c", "Bearer eyJhbGciOiJub25lIn0.e30.", "Basic ÿ"],
  "accept-encoding": ["identity;q=0", "*;q=x", ",,", "constructor"],
  "content-encoding": ["gzip", "unknown"],
  "content-type": [
    ...["", ";", "text/plain", "image/png", "multipart/form-data", "application/json; charset=x"],
    ...["application/x-www-form-urlencoded", "application/offset+octet-stream"],
  ],
  cookie: ["a".repeat(20_000)],
  forwarded: ["host=[;proto=%"],
  host: ["[", "a b", "example.org:99999"],
  "if-match": ['"other"'],
  "if-modified-since": ["never", "Fri, 31 Dec 9999 23:59:59 GMT"],
  "if-none-match": ["*", '"'],
  "if-unmodified-since": ["Thu, 01 Jan 1970 00:00:01 GMT"],
  range: ["bytes=9-1", "bytes=-0", "bytes=0-0,2-3", "bytes=99999999999999999999-", "pages=1"],
  "tus-resumable": ["", "9"],
  "upload-length": ["-1", "0", "1e3", "99999999999999999999"],
  "upload-metadata": ["a b c", "__proto__ AA=="],
  "upload-offset": ["-1", "x", "99999999999999999999"],
  "x-forwarded-for": ["unknown", ",,"],
};

export const oddHeader = fc.constantFrom(
  ...Object.entries(ODD_HEADERS).flatMap(([name, values]) =>
    values.map((value) => ({ [name]: value })),
  ),
);

export const oddBytes = fc
  .constantFrom<string | number[]>(
    ...["", "{", "null", "[]", '{"__proto__":{"role":"editor"}}', '{"seconds":1e999}'],
    [0x22, 0xff, 0xfe, 0x22],
    "[".repeat(50_000) + "]".repeat(50_000),
    JSON.stringify({ body: "a".repeat(1024 * 1024) }),
  )
  .map((content) => Buffer.from(content));
