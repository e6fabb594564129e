import { Problem } from "../api/apiError";

const MAX_FILE_BYTES = 50 * 1024 * 1024;

/** In lower case and with its dot, such as ".docx". */
export function extensionOf(file: File): string {
  return /\.[^.]+$/.exec(file.name)?.[0].toLowerCase() ?? "";
}

export function readBytes(file: File): Promise<ArrayBuffer> {
  if (file.size > MAX_FILE_BYTES) throw new Problem("file_too_large");
  return file.arrayBuffer();
}

/** A UTF-8 file's text, with one kind of line end. */
export async function readText(file: File): Promise<string> {
  const bytes = await readBytes(file);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes).replace(/\r\n?/g, "\n");
  } catch {
    throw new Problem("not_utf8");
  }
}
