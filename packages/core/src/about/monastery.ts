import { z } from "zod";

/** The reply to `GET /about`. The address is null until the monastery has set one. */
export const aboutSchema = z.object({ contactEmail: z.email().nullable() });
export type About = z.infer<typeof aboutSchema>;
