import { findPlayableTalk } from "../../src/services/notes/notedTalk";
import { withDownload, withTalk } from "../support/downloading";

test("a note's talk that was downloaded stays playable once it is unpublished", async () => {
  const { phone, talk } = await withDownload();
  phone.server.unpublish(talk.id);
  await expect(findPlayableTalk(phone.services, talk.id)).resolves.toMatchObject({ id: talk.id });
});

test("offline, a note's talk is playable if it was downloaded", async () => {
  const { phone, talk } = await withDownload();
  phone.setNetwork("none");
  await expect(findPlayableTalk(phone.services, talk.id)).resolves.toMatchObject({ id: talk.id });
});

test("offline, a note's talk that was not downloaded is refused at once", async () => {
  const { phone, talk } = await withTalk();
  phone.setNetwork("none");
  await expect(findPlayableTalk(phone.services, talk.id)).rejects.toMatchObject({
    code: "unreachable",
  });
});
