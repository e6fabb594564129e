import { type About, aboutSchema, type CrashReport } from "@savana/core";
import type { AxiosInstance } from "axios";
import type { ApiClient } from "./apiClient";

// Taken, or refused for good. A Wi-Fi login page answers 200, which is neither.
const FINAL_STATUSES = [204, 413, 422];

export function fetchAbout(api: ApiClient): Promise<About> {
  return api.get("/about", aboutSchema);
}

/** False if it must be sent again later. It goes past `ApiClient`, so no token can travel with it. */
export async function deliverCrashReport(
  http: AxiosInstance,
  report: CrashReport,
): Promise<boolean> {
  const validateStatus = (status: number): boolean => FINAL_STATUSES.includes(status);
  try {
    await http.post("/crash-reports", report, { timeout: 15_000, validateStatus });
    return true;
  } catch {
    return false;
  }
}
