export interface Uploader {
  /** Announces a file. The reply's Location header is the upload's path. */
  start(bytes: number): Promise<Response>;
  send(path: string, offset: number, body: Buffer | ReadableStream): Promise<Response>;
  offsetOf(path: string): Promise<number>;
  /** Sends a whole file, and returns the upload's id. */
  upload(file: Buffer): Promise<string>;
}

export function uploadIdOf(path: string): string {
  return path.replace("/editor/uploads/", "");
}

/** Speaks the tus protocol one request at a time, so that a test can stop at any point. */
export function createUploader(serverUrl: string, accessToken: string): Uploader {
  const common = { authorization: `Bearer ${accessToken}`, "tus-resumable": "1.0.0" };

  const uploader: Uploader = {
    start(bytes) {
      const headers = { ...common, "upload-length": String(bytes) };
      return fetch(`${serverUrl}/editor/uploads`, { method: "POST", headers });
    },
    send(path, offset, body) {
      const headers = {
        ...common,
        "content-type": "application/offset+octet-stream",
        "upload-offset": String(offset),
      };
      const request = { method: "PATCH", headers, body, duplex: "half" };
      return fetch(serverUrl + path, request as RequestInit);
    },
    async offsetOf(path) {
      const reply = await fetch(serverUrl + path, { method: "HEAD", headers: common });
      return Number(reply.headers.get("upload-offset"));
    },
    async upload(file) {
      const path = (await uploader.start(file.length)).headers.get("location") ?? "";
      await uploader.send(path, 0, file);
      return uploadIdOf(path);
    },
  };
  return uploader;
}
