import { writePost } from "../../apps/server/test/support/community";
import { LOGINS } from "../../dev/logins";
import { setAirplaneMode } from "../support/airplaneMode";
import { test } from "../support/fixtures";
import { clientOf } from "../support/member";
import { PHONES_PHOTOGRAPHED } from "../support/phone";
import { completeSignIn, signIn } from "../support/signIn";

for (const options of PHONES_PHOTOGRAPHED) {
  const where = `in ${options.language} at ${options.width}`;

  test(`reading the community ${where}`, async ({ openPhone, stack }) => {
    const phone = await openPhone(options);
    const { t } = phone;
    await signIn(phone, stack, LOGINS.listener.email);
    await phone.openTab("Community");
    const sadhu = phone.control("checkbox", new RegExp(t("reactions.types.sadhu"))).first();
    await sadhu.click();
    await phone.photograph("community-feed");

    await phone.press(/While the kettle boiled/);
    await phone.photograph("community-comments");
    await phone.control("button", t("common.more")).scrollIntoViewIfNeeded();
    await phone.photograph("community-post");
    await phone.press(t("reactions.seeWho"));
    await phone.photograph("community-reactions");
    await phone.press(t("common.close"));
    await phone.press(t("comments.replyTo", { name: "New to sitting" }));
    await phone.control("textbox", t("comments.prompt")).fill(t("community.emptyHint.mine"));
    await phone.photograph("community-replying");
    await phone.press(t("comments.send"));
    await phone.photograph("community-guidelines");
    await phone.press(t("guidelines.accept"));
    await phone.control("button", t("comments.cancelReply")).waitFor({ state: "detached" });
    await phone.photograph("community-replied");

    await phone.press(/05:10/);
    await phone.control("tab", new RegExp(t("community.talkTab"))).click();
    await sadhu.scrollIntoViewIfNeeded();
    await phone.photograph("community-talk-reflections");
    await phone.press(t("player.close"));
    await phone.press(t("common.back"));

    await setAirplaneMode(phone, true);
    await phone.photograph("community-offline");
    await setAirplaneMode(phone, false);
    await stack.sql.rows("UPDATE users SET suspended_until = now() + interval '7 days'");
    await phone.page.reload();
    await phone.openTab("Community");
    await phone.text(t("community.suspendedHint")).waitFor();
    await phone.photograph("community-suspended");
  });

  test(`following a discussion ${where}`, async ({ openPhone }) => {
    const phone = await openPhone({ ...options, signedInAs: LOGINS.listener.email });
    const { t } = phone;
    await phone.openTab("Community");
    await phone.press(t("community.search"));
    await phone.control("searchbox", t("community.search")).fill("helicopter");
    await phone.text(t("community.empty.search")).waitFor();
    await phone.photograph("community-search-empty");
    await phone.control("searchbox", t("community.search")).fill("sleepy");
    await phone.control("button", /Sleepy every time/).waitFor();
    await phone.photograph("community-search");

    await phone.press(/Sleepy every time/);
    await phone.text(t("comments.newSinceVisit", { number: 7 })).waitFor();
    await phone.photograph("discussion-new");
    await phone.press(t("comments.latest"));
    await phone.control("link", t("community.listenFrom", { time: "23:10" })).click();
    await phone.press(t("player.close"));
    await phone.photograph("discussion-latest");
    await phone
      .control("button", t("comments.showEarlier", { count: 6 }))
      .last()
      .click();
    await phone.photograph("discussion-earlier");
    await phone.control("link", /suttacentral/).click();
    await phone.photograph("discussion-link");
  });

  test(`editing a post that another phone changed ${where}`, async ({ openPhone, stack }) => {
    const email = "layfollower@savana.test";
    const [phone, otherPhone] = [
      await openPhone({ ...options, signedInAs: email }),
      await clientOf(stack, email),
    ];
    const { t } = phone;
    await phone.openTab("Community");
    await phone.press(t("common.more"));
    const [post] = (await otherPhone.get("/posts")).body.items;
    await otherPhone.patch(`/posts/${post.id}`, { body: "I watched the breath for four minutes." });
    await phone.press(t("common.edit"));
    await phone.text(t("postEditor.newerVersion")).waitFor();
    await phone.photograph("post-editor-newer-version");

    await writePost(await clientOf(stack, LOGINS.editor.email));
    await phone.press(t("common.back"));
    await phone.control("button", t("community.newPosts")).waitFor();
    await phone.photograph("community-new-reflections");
  });

  test(`writing a first post ${where}`, async ({ openPhone, stack }) => {
    const phone = await openPhone(options);
    const { t } = phone;
    await phone.openTab("Community");
    await phone.control("tab", t("community.mine")).click();
    await phone.photograph("community-mine-guest");
    await phone.press(t("account.signIn"));
    await completeSignIn(phone, stack, "newcomer@savana.test");
    await phone.text(t("community.empty.mine")).waitFor();
    await phone.photograph("community-mine-empty");

    await phone.press(t("community.sharePrompt"));
    await phone.press(t("postEditor.publish"));
    await phone.photograph("post-editor-empty");
    await phone.control("textbox", t("postEditor.body")).fill(t("community.emptyHint.mine"));
    await phone.press(t("postEditor.linkTalk"));
    await phone.photograph("post-editor-talk-picker");
    await phone.press(new RegExp(t("common.minutes", { count: 0 }).replace("0", "\\d+")));
    await phone.control("radio", t("postEditor.fromMoment")).click();
    await phone.press(t("postEditor.later", { count: 5 }));
    await phone.photograph("post-editor");
    await phone.press(t("common.back"));
    await phone.photograph("community-mine-draft");

    await phone.press(new RegExp(t("community.continueDraft")));
    await phone.page.route("**/posts", (route) => route.abort());
    await phone.press(t("postEditor.publish"));
    await phone.press(t("guidelines.accept"));
    await phone.photograph("post-editor-not-sent");
    await phone.page.unrouteAll();
    await phone.press(t("postEditor.publish"));
    await phone.photograph("offer-of-replies");
    await phone.press(t("news.offer.cancelLabel"));
    await phone.text(t("community.status.pending")).waitFor();
    await phone.photograph("community-mine-pending");
    await phone.press(t("common.back"));
    await phone.press(t("common.more"));
    await phone.photograph("community-mine-menu");
  });
}
