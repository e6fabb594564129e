import { ARTICLES } from "./articles";
import { BOOKS } from "./books";
import { MEDITATIONS } from "./meditations";
import { RETREAT_TALKS } from "./rainsRetreat";
import { SHORT_TALKS } from "./shortTalks";
import { TALKS } from "./talks";

export const SAMPLE_ITEMS = {
  ...RETREAT_TALKS,
  ...TALKS,
  ...SHORT_TALKS,
  ...MEDITATIONS,
  ...BOOKS,
  ...ARTICLES,
};
