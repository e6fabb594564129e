const NETWORK_CODE = /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENETUNREACH)$/;

// Any code counts: the Unix socket of a stopped server gives ENOENT, like any missing file.
const NETWORK_CALL = /^(connect|getaddrinfo)$/;

// PostgreSQL's classes for connections, resources, and shutdowns or timeouts; then a transaction
// that it ended as idle or deadlocked.
const POSTGRES_CODE = /^(08...|53...|57...|25P03|40P01)$/;

// pg gives these errors no code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded|timeout expired|Query read timeout)|not queryable|end on the pool/;

/** Whether an error means that the database cannot do the work for now, so a later try may succeed. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = "", syscall = "", message } = error as NodeJS.ErrnoException;
  return (
    NETWORK_CODE.test(code) ||
    NETWORK_CALL.test(syscall) ||
    POSTGRES_CODE.test(code) ||
    DRIVER_MESSAGE.test(message)
  );
}
