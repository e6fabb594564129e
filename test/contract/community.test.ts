import { describe, expect, test } from "vitest";
import {
  editPost,
  idsAt,
  newPost,
  openPost,
  react,
} from "../../apps/server/test/support/community";
import { startBackends } from "./backends";

const { backends } = await startBackends();

describe.each(backends)("on $name, a post", ({ guest, member }) => {
  async function published() {
    const editor = await member("editor");
    return { editor, post: (await editor.post("/posts", newPost())).body };
  }

  test("is first in the feed when it is new", async () => {
    const { post } = await published();
    expect((await idsAt(guest, "/posts"))[0]).toBe(post.id);
  });

  test("that is sent again keeps its first words", async () => {
    const { editor, post } = await published();
    const again = await editor.post("/posts", { id: post.id, body: "Something else entirely." });
    expect(again.body.body).toBe(post.body);
  });

  test("keeps the fields that an edit leaves out", async () => {
    const { editor, post } = await published();
    await editPost(editor, post, { title: "New" });
    expect(await openPost(guest, post)).toMatchObject({ title: "New", body: post.body });
  });

  test("counts only a member's last reaction", async () => {
    const { editor, post } = await published();
    for (const type of ["sadhu", null, "grateful"]) await react(editor, post, type);
    expect((await openPost(editor, post)).reactions).toEqual({
      sadhu: 0,
      grateful: 1,
      inspired: 0,
    });
  });
});
