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
import { Refusal, unauthorized, unavailable } from "../http/refusal";
import { Log } from "../platform/log";
import { Mailer } from "../platform/mailer";
import { type RateLimit, RateLimits } from "../platform/rateLimits";
import { Settings } from "../platform/settings";
import { AccountRepository } from "./account.repository";
import { CodeRepository } from "./code.repository";
import { codeMail, type CodePurpose } from "./codeMail";

// Generous, because a mobile network puts very many phones behind one IP address.
const MAILS_PER_IP_ADDRESS: RateLimit = { name: "code-mails-ip", uses: 600, perSec: 3600 };
const WRONG_CODES_PER_IP_ADDRESS: RateLimit = { name: "wrong-codes-ip", uses: 600, perSec: 3600 };

type Use = [limit: RateLimit, subject: string];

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
    const uses: Use[] = [
      [MAILS_PER_IP_ADDRESS, ipAddress],
      [CODE_MAIL_LIMIT, email],
    ];
    await this.spendAllOrNone(uses);

    const language = request.language ?? (await this.accounts.findByEmail(email))?.language ?? "si";
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
    try {
      await this.mailer.send({ to: email, ...codeMail(code, purpose, language) });
    } catch (error) {
      this.log.error("A code could not be mailed", error);
      await this.refund(uses);
      throw unavailable("mail_unavailable", "The mail could not be sent. Try again in a moment.");
    }
    // Stored last, so that a mail which never left cannot push an earlier code out.
    await this.repository.add(email, this.hash({ email, code }), language);
  }

  /** Uses a code up, or refuses. Returns the language that it was asked for in. */
  async redeem(attempt: CodeVerify, ipAddress: string): Promise<Language> {
    // Each try counts as wrong until it proves right, so that tries sent together gain nothing.
    const uses: Use[] = [
      [WRONG_CODES_PER_IP_ADDRESS, ipAddress],
      ...WRONG_CODE_LIMITS.map((limit): Use => [limit, attempt.email]),
    ];
    await this.spendAllOrNone(uses);

    const language = await this.repository.redeem(attempt.email, this.hash(attempt));
    if (!language) throw unauthorized("wrong_code", "The code is wrong or has expired.");
    await this.refund(uses);
    return language;
  }

  private async spendAllOrNone(uses: Use[]): Promise<void> {
    for (const [index, use] of uses.entries()) {
      try {
        await this.limits.spend(...use);
      } catch (refusal) {
        // In an outage, a refund would only make the person wait twice as long.
        if (!(refusal instanceof Refusal)) throw refusal;
        // The limit that refuses has counted the use too.
        await this.refund(uses.slice(0, index + 1));
        throw refusal;
      }
    }
  }

  private async refund(uses: Use[]): Promise<void> {
    await Promise.all(uses.map((use) => this.limits.refund(...use)));
  }

  // Keyed, because a plain hash of six digits is undone by trying them all.
  private hash({ email, code }: CodeVerify): string {
    const hmac = createHmac("sha256", this.settings.tokenSecret);
    return hmac.update(`code ${email} ${code}`).digest("base64url");
  }
}
