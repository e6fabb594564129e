import type { FakeRequest } from "../../../../test/fakeApi";
import type { Wire } from "./fakeHttp";
import type { TestPhone } from "./testPhone";
import { pass } from "./time";

export const WIFI_LOGIN_PAGE = { status: 200, body: "<html>Log in to the Wi-Fi</html>" };
export const SERVER_FAULT = { status: 500, body: { code: "internal", message: "A fault" } };

/** The requests to `path`, or to anything under it. */
export function requestsTo(phone: TestPhone, path: string): FakeRequest[] {
  return phone.requests.filter((request) => request.path.startsWith(path));
}

/** Sends one route's requests over `wire`. The function it returns puts things right again. */
export function divert(phone: TestPhone, path: string, wire: Wire): () => void {
  const usual = phone.wire;
  phone.wire = (request) => (request.path === path ? wire(request) : usual(request));
  return () => void (phone.wire = usual);
}

/** The server acts at once, but its replies arrive only when the returned function is called. */
export function holdReplies(phone: TestPhone, path: string): () => Promise<void> {
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  divert(phone, path, async (request) => {
    const reply = await phone.server.handle(request);
    await released;
    return reply;
  });
  return () => {
    release();
    return pass();
  };
}

function after(seconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, seconds * 1000));
}

/** A write takes two seconds to arrive. A read is answered at once, and its reply takes ten. */
export function slowDown(phone: TestPhone): void {
  phone.wire = async (request) => {
    if (request.method !== "GET") await after(2);
    const reply = await phone.server.handle(request);
    if (request.method === "GET") await after(10);
    return reply;
  };
}

/** The server gets the next write to `path`, but its reply never comes. */
export function loseNextReply(phone: TestPhone, path: string): void {
  const { wire } = phone;
  phone.wire = async (request) => {
    const reply = await wire(request);
    if (request.method === "GET" || !request.path.startsWith(path)) return reply;
    phone.wire = wire;
    return new Promise(() => undefined);
  };
}
