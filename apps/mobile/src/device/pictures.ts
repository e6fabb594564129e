export type Pictures = object;
