import { FORMER_MEMBER_NAMES, isNeutralName } from "@savana/core";

/** What is left of a name without its case, accents, spaces, punctuation and invisible characters. */
function lettersOf(name: string): string {
  return name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\p{Script=Sinhala}]|\p{Default_Ignorable_Code_Point}/gu, "");
}

/** Whether a name would pass for a former member's, or for one of `staffNames`. */
export function isReservedName(name: string, staffNames: string[]): boolean {
  const chosenNames = staffNames.filter((staffName) => !isNeutralName(staffName));
  const reserved = [...Object.values(FORMER_MEMBER_NAMES), ...chosenNames];
  return reserved.map(lettersOf).includes(lettersOf(name));
}
