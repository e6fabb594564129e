import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_MAIL_LIMIT,
  CODES_VALID_AT_ONCE,
  type CodeRequest,
  type CodeVerify,
  type Language,
  WRONG_CODE_LIMITS,
} from "@savana/core";
import { refuse } from "./routing";
import type { FakeState } from "./state";

interface AddressEvent {
  email: string;
  atMs: number;
}

interface SentCode extends AddressEvent {
  code: string;
  language: Language;
  isEnded: boolean;
}

interface SignInCodes {
  send(request: CodeRequest): void;
  /** Returns the language that the code was asked for in. */
  redeem(attempt: CodeVerify): Language;
  lastCodeFor(email: string): string;
}

// Codes count up from here, so that each has leading zeros for a careless client to lose.
const FIRST_CODE = 4217;

export function createSignInCodes(state: FakeState): SignInCodes {
  const sent: SentCode[] = [];
  const wrongTries: AddressEvent[] = [];
  const nowMs = (): number => Date.parse(state.now());
  const ageSec = (event: AddressEvent): number => (nowMs() - event.atMs) / 1000;
  const sentTo = (email: string): SentCode[] => sent.filter((mail) => mail.email === email);

  function enforce(limit: typeof CODE_MAIL_LIMIT, events: AddressEvent[], email: string): void {
    const recent = events.filter((event) => event.email === email && ageSec(event) < limit.perSec);
    const oldest = recent.at(-limit.uses);
    if (!oldest) return;
    refuse(429, "too_many_requests", { retryAfterSec: Math.ceil(limit.perSec - ageSec(oldest)) });
  }

  return {
    send({ email, language = "si" }) {
      enforce(CODE_MAIL_LIMIT, sent, email);
      const code = String(FIRST_CODE + sent.length).padStart(CODE_LENGTH, "0");
      sent.push({ email, code, language, atMs: nowMs(), isEnded: false });
    },
    redeem({ email, code }) {
      const outstanding = sentTo(email)
        .slice(-CODES_VALID_AT_ONCE)
        .filter((mail) => !mail.isEnded && ageSec(mail) < CODE_LIFETIME_MINUTES * 60);
      if (outstanding.length === 0) refuse(401, "wrong_code");
      for (const limit of WRONG_CODE_LIMITS) enforce(limit, wrongTries, email);
      const match = outstanding.find((mail) => mail.code === code);
      if (!match) {
        wrongTries.push({ email, atMs: nowMs() });
        refuse(401, "wrong_code");
      }
      for (const mail of sentTo(email)) mail.isEnded = true;
      return match.language;
    },
    lastCodeFor(email) {
      const last = sentTo(email).at(-1);
      if (!last) throw new Error(`No code was sent to ${email}`);
      return last.code;
    },
  };
}
