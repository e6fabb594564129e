import { buildServer } from "../../dev/build";
import { startPreviewServer } from "../../dev/previewServer";

export default async function globalSetUp(): Promise<() => void> {
  const [preview] = await Promise.all([startPreviewServer(), buildServer()]);
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
