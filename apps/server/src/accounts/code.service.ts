import { createHmac, randomInt } from "node:crypto";
import { Injectable } from "@nestjs/common";
import {
  CODE_LENGTH,
  CODE_MAIL_LIMIT,
  type CodeRequest,
  type CodeVerify,
  type Language,
  WRONG_CODE_LIMITS,
} from "@savana/core";
import pTimeout from "p-timeout";
import { invalidInput, unauthorized, unavailable } from "../http/refusal";
import { Log } from "../platform/log";
import { isRejectedAddress, type Mail, Mailer } from "../platform/mailer";
import { type RateLimit, RateLimits, type RateLimitUse } from "../platform/rateLimits";
import { Settings } from "../platform/settings";
import { AccountRepository } from "./account.repository";
import { CodeRepository } from "./code.repository";
import { codeMail, type CodePurpose } from "./codeMail";

// Generous, because a mobile network puts very many phones behind one IP address.
const MAILS_PER_IP_ADDRESS: RateLimit = { name: "code-mails-ip", uses: 600, perSec: 3600 };
const WRONG_CODES_PER_IP_ADDRESS: RateLimit = { name: "wrong-codes-ip", uses: 600, perSec: 3600 };

// Under the app's 15 s, so that it can say why no mail came.
const MAIL_DEADLINE_MS = 12_000;

function mailUnavailable(): Error {
  return unavailable("mail_unavailable", "The mail could not be sent. Try again in a moment.");
}

/** One-time codes, which prove that a person can read an address's mail. */
@Injectable()
export class CodeService {
  constructor(
    private readonly repository: CodeRepository,
    private readonly accounts: AccountRepository,
    private readonly limits: RateLimits,
    private readonly mailer: Mailer,
    private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  async send(request: CodeRequest, purpose: CodePurpose, ipAddress: string): Promise<void> {
    const { email } = request;
    const uses: RateLimitUse[] = [
      [MAILS_PER_IP_ADDRESS, ipAddress],
      [CODE_MAIL_LIMIT, email],
    ];
    await this.limits.spendAllOrNone(uses);

    const language = request.language ?? (await this.accounts.findByEmail(email))?.language ?? "si";
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
    // Stored first, because a mail can arrive although the mail server never acknowledges it.
    const codeId = await this.repository.add(email, this.hash({ email, code }), language);
    const mail = { to: email, ...codeMail(code, purpose, language) };
    await pTimeout(this.deliver(mail, codeId, uses), {
      milliseconds: MAIL_DEADLINE_MS,
      message: mailUnavailable(),
    });
  }

  /** Uses a code up, or refuses. Returns the language that it was asked for in. */
  async redeem(attempt: CodeVerify, ipAddress: string): Promise<Language> {
    const { email } = attempt;
    // With no code to guess, a try must not count against the address's owner.
    const hasCode = await this.repository.hasOutstandingCode(email);
    const addressLimits = hasCode ? WRONG_CODE_LIMITS : [];
    const uses: RateLimitUse[] = [
      [WRONG_CODES_PER_IP_ADDRESS, ipAddress],
      ...addressLimits.map((limit): RateLimitUse => [limit, email]),
    ];
    // Each try counts as wrong until it proves right, so that tries sent together gain nothing.
    await this.limits.spendAllOrNone(uses);

    const language = hasCode && (await this.repository.redeem(email, this.hash(attempt)));
    if (!language) throw unauthorized("wrong_code", "The code is wrong or has expired.");
    await this.limits.refundAll(uses);
    return language;
  }

  private async deliver(mail: Mail, codeId: number, uses: RateLimitUse[]): Promise<void> {
    try {
      await this.mailer.send(mail);
    } catch (error) {
      this.log.error("A code could not be mailed", error);
      if (isRejectedAddress(error)) throw invalidInput({ email: "invalid" });
      await this.limits.refundAll(uses);
      throw mailUnavailable();
    }
    await this.repository.markMailAccepted(codeId);
  }

  // Keyed, because a plain hash of six digits is undone by trying them all.
  private hash({ email, code }: CodeVerify): string {
    const hmac = createHmac("sha256", this.settings.tokenSecret);
    return hmac.update(`code ${email} ${code}`).digest("base64url");
  }
}
