export type SittingAids = object;
