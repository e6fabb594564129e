import { type DestinationStream, type Logger, pino } from "pino";

type Details = Record<string, string | number | boolean | null | undefined>;

/**
 * Keeps only an error's kind and stack. Its other properties can quote what people wrote (pg's
 * `detail` holds the whole row), and a mail server's refusal names the recipient.
 */
function describeError(error: unknown): Details {
  if (!(error instanceof Error)) return {};
  return {
    code: "code" in error ? String(error.code) : undefined,
    stack: error.stack?.replace(/[\w.+-]+@[\w-]+(\.[\w-]+)+/g, "[address]"),
  };
}

/** JSON lines on standard output. Never pass it an address, a code, a token or a person's text. */
export class Log {
  private readonly logger: Logger;

  constructor(destination?: DestinationStream) {
    this.logger = pino({}, destination);
  }

  info(message: string, details: Details = {}): void {
    this.logger.info(details, message);
  }

  error(message: string, error: unknown, details: Details = {}): void {
    this.logger.error({ ...details, ...describeError(error) }, message);
  }
}
