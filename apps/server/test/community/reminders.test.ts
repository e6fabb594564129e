import { beforeEach, describe, expect, test, vi } from "vitest";
import { RemindersService } from "../../src/community/reminders/reminders.service";
import { Mailer } from "../../src/platform/mailer";
import { writePost } from "../support/community";
import { startModerationServer } from "../support/moderationServer";

const { app, database, inbox, member, moderator, publish } = await startModerationServer();

let author;
beforeEach(async () => {
  author = await member();
  await publish(author);
});

describe("the moderators' mail", () => {
  const remind = () => app.get(RemindersService).remindModerators();

  beforeEach(() =>
    database.run("DELETE FROM users WHERE role <> 'listener' AND id <> $1", [moderator.id]),
  );

  test("is not sent while nothing waits", async () => {
    const { email } = await member("moderator");
    await remind();
    expect(inbox.mailsTo(email)).toEqual([]);
  });

  test("goes once to each moderator in their language, however many instances run", async () => {
    const english = await member("moderator", { language: "en" });
    const sinhala = await member("editor", { language: "si" });
    await writePost(author);
    await Promise.all([remind(), remind()]);
    await remind();
    expect([english, sinhala, author].map(({ email }) => inbox.mailsTo(email))).toMatchObject([
      [{ text: expect.stringContaining("waiting for review:\n\n1\n") }],
      [{ text: expect.stringContaining("ගණන:\n\n1\n") }],
      [],
    ]);
  });

  test("comes again the next day", async () => {
    const { email } = await member("moderator");
    await writePost(author);
    await remind();
    await database.run("UPDATE queue_reminders SET sent_on = sent_on - 1");
    await remind();
    expect(inbox.mailsTo(email)).toHaveLength(2);
  });

  test("is tried again after the mail server refused it", async () => {
    const { email } = await member("moderator");
    await writePost(author);
    const send = vi.spyOn(app.get(Mailer), "send").mockRejectedValue(new Error("Refused"));
    await remind();
    send.mockRestore();
    await remind();
    expect(inbox.mailsTo(email)).toHaveLength(1);
  });
});
