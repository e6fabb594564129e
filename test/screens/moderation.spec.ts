import { decide, report } from "../../apps/server/test/support/community";
import { LOGINS } from "../../dev/logins";
import { setAirplaneMode } from "../support/airplaneMode";
import { test } from "../support/fixtures";
import { clientOf } from "../support/member";
import { PHONES_PHOTOGRAPHED } from "../support/phone";

/** The newest post is reported by three members, and then softened by its writer. */
async function hideByReports(stack) {
  const [writer, ...reporters] = await Promise.all(
    ["layfollower", "nurse", "teacher", "farmer"].map((name) =>
      clientOf(stack, `${name}@savana.test`),
    ),
  );
  const [post] = (await writer.get("/posts?mine=true")).body.items;
  await report(reporters[0], post);
  await report(reporters[1], post, { reason: "off_topic", note: "මෙය දහමට අදාළ නැහැ." });
  await report(reporters[2], post, { reason: "offensive" });
  await writer.patch(`/posts/${post.id}`, { body: "I watched the breath for four minutes." });
  await stack.sql.run("UPDATE posts SET waiting_since = '2020-01-01' WHERE id = $1", [post.id]);
}

for (const options of PHONES_PHOTOGRAPHED) {
  const where = `in ${options.language} at ${options.width}`;

  test(`the inbox, reporting and blocking ${where}`, async ({ openPhone }) => {
    const phone = await openPhone({ ...options, signedInAs: LOGINS.listener.email });
    const { t } = phone;
    await phone.openTab("Community");
    await phone.press(t("community.inboxWithNews"));
    await phone.photograph("inbox");
    await phone.press(t("common.back"));

    await phone.press(t("common.more"));
    await phone.press(t("community.report"));
    await phone.press(t("report.send"));
    await phone.photograph("report-no-reason");
    await phone.control("radio", t("report.reasons.spam")).click();
    await phone.control("textbox", t("report.note")).fill(t("guidelines.topicHint"));
    await phone.page.route("**/reports", (route) => route.abort(), { times: 1 });
    await phone.press(t("report.send"));
    await phone.photograph("report-not-sent");
    await phone.press(t("report.send"));

    await phone.press(t("common.more"));
    await phone.press(t("community.block", { name: "A lay follower" }));
    await phone.photograph("block-question");
    await phone.press(t("blocks.block"));
    await phone.openTab("Me");
    await phone.press(t("settings.title"));
    await phone.press(t("account.blockedMembers"));
    await phone.photograph("blocked-members");
    await phone.press(new RegExp(t("blocks.unblock")));
    await phone.press(t("blocks.unblock"));
    await phone.photograph("blocked-members-empty");
  });

  test(`an inbox with nothing in it ${where}`, async ({ openPhone }) => {
    for (const signedInAs of [undefined, "newcomer@savana.test"]) {
      const phone = await openPhone({ ...options, signedInAs });
      await phone.openTab("Community");
      await phone.press(phone.t("community.inbox"));
      await phone.photograph(signedInAs ? "inbox-empty" : "inbox-guest");
    }
  });

  test(`a case whose text was deleted ${where}`, async ({ openPhone, stack }) => {
    const writer = await clientOf(stack, "visitor@savana.test");
    const { id } = await stack.sql.oneRow(
      "SELECT target_id AS id FROM reports WHERE reason = 'spam'",
    );
    await writer.delete(`/comments/${id}`);
    const phone = await openPhone({ ...options, signedInAs: LOGINS.moderator.email });
    await phone.openTab("Me");
    await phone.press(new RegExp(phone.t("moderation.title")));
    await phone.control("button", phone.t("moderation.actions.close")).scrollIntoViewIfNeeded();
    await phone.photograph("moderation-deleted-case");
  });

  test(`an inbox with decisions ${where}`, async ({ openPhone, stack }) => {
    const [writer, moderator] = await Promise.all(
      [LOGINS.listener, LOGINS.moderator].map(({ email }) => clientOf(stack, email)),
    );
    const post = (await writer.get("/posts?mine=true")).body.items.at(-1);
    await decide(moderator, "hide", post, "privacy");
    await moderator.post("/moderation/suspensions", {
      userId: post.author.id,
      days: 7,
      reason: "privacy",
    });
    const phone = await openPhone({ ...options, signedInAs: LOGINS.listener.email });
    await phone.openTab("Community");
    await phone.press(phone.t("community.inboxWithNews"));
    await phone.photograph("inbox-decisions");
  });

  test(`moderating ${where}`, async ({ openPhone, stack }) => {
    await hideByReports(stack);
    const phone = await openPhone({ ...options, signedInAs: LOGINS.moderator.email });
    const { t, page } = phone;
    const showList = (name) =>
      phone.control("tab", new RegExp(t(`moderation.lists.${name}`))).click();
    await phone.openTab("Community");
    await phone.press(t("common.more"));
    await phone.photograph("moderation-feed-menu");
    await phone.press(t("common.close"));
    await phone.openTab("Me");
    await phone.photograph("moderation-entry");
    await phone.press(new RegExp(t("moderation.title")));
    await phone.photograph("moderation-queue");

    await phone.press(t("common.more"));
    await phone.press(t("suspensions.suspendMember", { name: "A lay follower" }));
    await phone.control("radio", t("moderation.reasons.advertising")).click();
    await phone.photograph("moderation-suspend");
    await phone.press(t("suspensions.suspend"));
    await phone.press(t("moderation.actions.remove"));
    await phone.control("radio", t("moderation.reasons.advertising")).click();
    await phone.photograph("moderation-reason");
    await phone.press(t("moderation.actions.remove"));
    await phone
      .text(t("moderation.outcome.removed"))
      .evaluate((line) => line.scrollIntoView({ block: "center" }));
    await page.getByRole("alert").waitFor({ state: "detached" });
    await phone.photograph("moderation-queue-decided");

    for (const name of ["hidden", "removed", "suspended", "history"]) {
      await showList(name);
      await phone.photograph(`moderation-list-${name}`);
    }
    await setAirplaneMode(phone, true);
    await showList("suspended");
    await phone.photograph("moderation-offline");
  });
}
