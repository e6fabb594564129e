/** The key of a cover's or a recording's small copy: "a.jpg" gives "a.small.jpg". */
export function smallCopyKey(key: string): string {
  return key.replace(/\.(\w+)$/, ".small.$1");
}

/** The key that a small copy was made from. Any other key is returned as it is. */
export function fullSizeKey(key: string): string {
  return key.replace(/\.small\.(\w+)$/, ".$1");
}
