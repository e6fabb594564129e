import { z } from "zod";

// The page's security policy forbids eval. This must run before core builds its schemas.
z.config({ jitless: true });
