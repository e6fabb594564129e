/** Turns `{ k: "කඛ" }` into a map from each letter to its sound. */
function soundsByLetter(lettersBySound: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(lettersBySound).flatMap(([sound, letters]) =>
      Array.from(letters, (letter) => [letter, sound] as const),
    ),
  );
}

// Letters that people mix up share a sound: long and short, aspirated and plain, retroflex and dental.
const CONSONANTS = soundsByLetter({
  k: "කඛ",
  g: "ගඝ",
  ng: "ඟ",
  c: "චඡ",
  j: "ජඣ",
  nj: "ඦ",
  t: "ටඨතථ",
  d: "ඩඪදධ",
  nd: "ඬඳ",
  n: "ඞඤඥණන",
  p: "පඵෆ",
  b: "බභ",
  m: "ම",
  mb: "ඹ",
  y: "ය",
  r: "ර",
  l: "ලළ",
  v: "ව",
  s: "ශෂස",
  h: "හ",
});

const VOWEL_SIGNS = soundsByLetter({
  "": "්",
  a: "ාැෑ",
  i: "ිී",
  u: "ුූ",
  ru: "ෘෲ",
  e: "ෙේ",
  ai: "ෛ",
  o: "ොෝ",
  au: "ෞ",
});

const STANDALONE_LETTERS = soundsByLetter({
  a: "අආඇඈ",
  i: "ඉඊ",
  u: "උඌ",
  ru: "ඍඎ",
  e: "එඒ",
  ai: "ඓ",
  o: "ඔඕ",
  au: "ඖ",
  n: "ං",
  h: "ඃ",
});

const LETTER_AND_SIGN = /([\u0D82-\u0DC6])([\u0DCA-\u0DF3]?)/g;

/** Spells Sinhala loosely in Latin letters, and leaves other text as it is. */
export function romanise(text: string): string {
  return text.replace(LETTER_AND_SIGN, (_syllable, letter: string, sign: string) => {
    const consonant = CONSONANTS.get(letter);
    if (consonant === undefined) return STANDALONE_LETTERS.get(letter) ?? "";
    return consonant + (VOWEL_SIGNS.get(sign) ?? "a");
  });
}
