import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { ServicesContext } from "../../src/hooks/useServices";
import { settle } from "./screens";
import type { TestPhone } from "./testPhone";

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
