import { Injectable } from "@nestjs/common";
import { createTransport, type Transporter } from "nodemailer";
import { Settings } from "./settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

// Shorter than the app's 15 s, so that the person hears from us why no mail came.
const TIMEOUT_MS = 10_000;

@Injectable()
export class Mailer {
  private readonly transport: Transporter;

  constructor(private readonly settings: Settings) {
    this.transport = createTransport({
      url: settings.smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
  }

  /** Rejects unless the SMTP server has accepted the mail. */
  async send(mail: Mail): Promise<void> {
    await this.transport.sendMail({ ...mail, from: this.settings.mailFrom });
  }
}
