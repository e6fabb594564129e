import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { createTransport, type Transporter } from "nodemailer";
import { z } from "zod";
import { Settings } from "./settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

// Mail servers commonly allow ten connections, which two instances share. Further mails queue.
const MAX_CONNECTIONS = 4;
const STEP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

// A status of 5.7.x is a refusal of our login or of relaying, and says nothing about the address.
const rejectedAddressSchema = z.object({
  command: z.literal("RCPT TO"),
  response: z.string().regex(/^(501|55[0-36])(?!.5\.7\.)/),
});

/** Whether `Mailer.send` failed because the mail server takes no mail for that address. */
export function isRejectedAddress(error: unknown): boolean {
  return rejectedAddressSchema.safeParse(error).success;
}

@Injectable()
export class Mailer implements OnApplicationShutdown {
  private readonly transport: Transporter;

  constructor(private readonly settings: Settings) {
    this.transport = createTransport({
      url: settings.smtpUrl,
      requireTLS: !LOOPBACK_HOSTS.includes(new URL(settings.smtpUrl).hostname),
      pool: true,
      maxConnections: MAX_CONNECTIONS,
      connectionTimeout: STEP_TIMEOUT_MS,
      greetingTimeout: STEP_TIMEOUT_MS,
      socketTimeout: STEP_TIMEOUT_MS,
    });
  }

  /** Rejects unless the SMTP server has accepted the mail. */
  async send(mail: Mail): Promise<void> {
    await this.transport.sendMail({ ...mail, from: this.settings.mailFrom });
  }

  onApplicationShutdown(): void {
    this.transport.close();
  }
}
