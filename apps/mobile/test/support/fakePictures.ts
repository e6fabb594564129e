import type { Pictures } from "../../src/device/pictures";

interface FakePictures extends Pictures {
  /** The title of each share sheet that was opened. */
  shared: string[];
}

export function createFakePictures(): FakePictures {
  const shared: string[] = [];
  return { shared, share: async (_view, title) => void shared.push(title) };
}
