import { screen } from "@testing-library/react-native";
import { useFeed } from "../../src/hooks/community/useFeed";
import { usePost } from "../../src/hooks/community/usePost";
import { mount } from "../support/mount";
import { settle } from "../support/screens";
import { memberWithPost } from "./support";

async function editLinkedPost({ isTalkPublished, changes }) {
  const { phone } = await memberWithPost();
  const { server, services } = phone;
  const { posts } = services.community;
  const talk = server.addItem();
  const link = { linkedItemId: talk.id, linkedPositionSec: 310 };
  const { id } = server.addPost(services.owner.profile.get(), link);

  if (!isTalkPublished) server.unpublish(talk.id);
  const draft = { ...posts.draftOfEdit(await posts.fetch(id)), ...changes };
  await settle(() => posts.send(draft));
  server.addItem(talk);
  return posts.fetch(id);
}

test("an edit made while the post's talk is unpublished keeps the link", async () => {
  const post = await editLinkedPost({ isTalkPublished: false, changes: { title: "New" } });
  expect(post).toMatchObject({ title: "New", linkedPositionSec: 310 });
});

test("an edit can remove the link", async () => {
  const post = await editLinkedPost({ isTalkPublished: true, changes: { link: null } });
  expect(post.linkedItemId).toBeNull();
});

test("the feed counts a comment that arrives after its writer has left the post", async () => {
  const { phone, post } = await memberWithPost();
  const { comments } = phone.services.community;
  const feed = await mount(phone, () => useFeed({}));
  await mount(phone, () => usePost(post.id));
  comments.write(post.id, "Sadhu!");
  screen.unmount();
  await settle(() => comments.send(comments.draftOn(post.id)));
  expect(feed.current.items[0].commentCount).toBe(1);
});
