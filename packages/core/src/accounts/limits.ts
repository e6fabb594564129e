const MINUTE_SEC = 60;

/** How often one address may be sent a code. */
export const CODE_MAIL_LIMIT = { name: "code-mails", uses: 5, perSec: 15 * MINUTE_SEC };

/** How often a wrong code may be tried for one address. Asking for a new code resets neither. */
export const WRONG_CODE_LIMITS = [
  { name: "wrong-codes", uses: 5, perSec: 10 * MINUTE_SEC },
  { name: "wrong-codes-daily", uses: 30, perSec: 24 * 60 * MINUTE_SEC },
];
