import type { Post } from "@savana/core";
import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";
import type { FakeMember } from "../../../../test/fakeApi";
import { ServicesContext } from "../../src/hooks/useServices";
import { settle } from "../support/screens";
import { signIn } from "../support/signIn";
import { startPhone, type TestPhone } from "../support/testPhone";

/** A signed-in phone, and a post that someone else wrote. */
export async function memberWithPost(): Promise<{
  phone: TestPhone;
  writer: FakeMember;
  post: Post;
}> {
  const phone = await startPhone();
  await signIn(phone);
  const writer = phone.server.addMember({ displayName: "A lay follower" });
  return { phone, writer, post: phone.server.addPost(writer, { body: "On the breath." }) };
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

/** Runs a hook as a screen on this phone would. */
export async function mount<Result>(
  { services }: TestPhone,
  useHook: () => Result,
): Promise<{ current: Result }> {
  const wrapper = ({ children }: { children: ReactNode }): ReactNode => (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(useHook, { wrapper });
  await settle();
  return result;
}
