import type { RateLimit } from "../platform/rateLimits";

const HOUR = 60 * 60;

// Each is per account, and far above what a person writes.
export const POST_LIMIT: RateLimit = { name: "posts", uses: 60, perSec: HOUR };
export const COMMENT_LIMIT: RateLimit = { name: "comments", uses: 300, perSec: HOUR };
export const REPORT_LIMIT: RateLimit = { name: "reports", uses: 100, perSec: HOUR };
