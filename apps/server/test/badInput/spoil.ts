import fc from "fast-check";
import { oddBytes, oddCursor, oddEscape, oddHeader, oddValue, oddValueLike } from "./oddValues";
import { type RawRequest, toUrlText } from "./rawRequest";

/** `valid` with one value, at any depth, replaced. */
function withOneOddValue(valid: unknown, knownIds: string[]): fc.Arbitrary<unknown> {
  const replaced = fc.oneof({ arbitrary: oddValueLike(valid, knownIds), weight: 2 }, oddValue);
  if (typeof valid !== "object" || valid === null) return replaced;

  const changedWithin = Object.entries(valid).map(([key, value]) => ({
    weight: 3,
    arbitrary: withOneOddValue(value, knownIds).map((odd) =>
      Object.assign(structuredClone(valid), { [key]: odd }),
    ),
  }));
  return fc.oneof(replaced, ...changedWithin);
}

/** Requests that differ from a valid one in a single place, so that most get deep into the route. */
export function spoil(valid: RawRequest, knownIds: string[]): fc.Arbitrary<RawRequest> {
  const changes: fc.WeightedArbitrary<Partial<RawRequest>>[] = [];
  function vary(part: keyof RawRequest, weight: number, values: fc.Arbitrary<unknown>): void {
    changes.push({ weight, arbitrary: values.map((value) => ({ [part]: value })) });
  }
  const headers = oddHeader.map((header) => ({ ...valid.headers, ...header }));
  const pages = oddCursor.map((cursor) => ({ ...valid.query, cursor }));

  vary("headers", 2, headers);
  if (/[:*]/.test(valid.path)) {
    vary("parameter", 2, withOneOddValue(valid.parameter, knownIds).map(toUrlText));
    vary("parameter", 1, fc.oneof(oddEscape, oddValue.map(toUrlText)));
  }
  if (valid.method === "GET") {
    vary("query", 4, withOneOddValue(valid.query, knownIds));
    vary("query", 3, fc.oneof(pages, fc.record({ cursor: oddCursor })));
  } else if (valid.method !== "HEAD") {
    vary("body", 2, oddBytes);
  }
  if (valid.body && !Buffer.isBuffer(valid.body)) {
    vary("body", 12, withOneOddValue(valid.body, knownIds));
  }
  return fc.oneof(...changes).map((change) => ({ ...valid, ...change }));
}
