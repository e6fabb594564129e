import { z } from "zod";

export const SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;
export const speedSchema = z.literal(SPEEDS);
export type Speed = z.infer<typeof speedSchema>;
