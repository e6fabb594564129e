import { type CrashReport, crashReportSchema } from "@savana/core";
import { type FakeArea, parse, route } from "./routing";

interface AboutHelpers {
  crashReports: CrashReport[];
  setContactEmail(address: string): void;
}

export function aboutArea(): FakeArea<AboutHelpers> {
  const crashReports: CrashReport[] = [];
  let contactEmail: string | null = null;

  return {
    routes: [
      route("GET /about", "anyone", () => ({ contactEmail })),
      route("POST /crash-reports", "anyone", ({ body }) => {
        crashReports.push(parse(crashReportSchema, body));
      }),
    ],
    helpers: { crashReports, setContactEmail: (address) => void (contactEmail = address) },
  };
}
