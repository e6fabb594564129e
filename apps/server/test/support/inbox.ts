import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import getPort from "get-port";
import { MailDev } from "maildev";

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Oldest first. */
  mailsTo(address: string): ReceivedMail[];
  stop(): Promise<void>;
}

interface InboxOptions {
  smtpPort?: number;
  /** Where to show the mail in a browser. Without it there is no web page. */
  webPort?: number;
  onMail?(mail: ReceivedMail): void;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startInbox(options: InboxOptions = {}): Promise<Inbox> {
  const smtpPort = options.smtpPort ?? (await getPort({ host: "127.0.0.1" }));
  const mailDirectory = await mkdtemp(path.join(tmpdir(), "savana-mail-"));
  const mailServer = new MailDev({
    ip: "127.0.0.1",
    smtp: smtpPort,
    webIp: "127.0.0.1",
    ...(options.webPort ? { web: options.webPort } : { disableWeb: true }),
    mailDirectory,
    silent: true,
  });

  const mails: ReceivedMail[] = [];
  const { smtp } = await mailServer.start();
  smtp.on("new", ({ to, subject, text = "", html = "" }) => {
    const mail = { to: to[0]?.address ?? "", subject, text, html };
    mails.push(mail);
    options.onMail?.(mail);
  });

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    mailsTo: (address) => mails.filter((mail) => mail.to === address),
    async stop() {
      await mailServer.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
