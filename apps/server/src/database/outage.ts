// Node's network errors, then PostgreSQL's classes for connections, resources and shutdowns.
const OUTAGE_CODE = /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|08...|53...|57P0.)$/;

// pg gives these errors no code.
const OUTAGE_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/;

/** Whether an error means that the database cannot be reached for now. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = "code" in error ? String(error.code) : "";
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message);
}
