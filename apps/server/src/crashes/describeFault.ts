import type { Fault } from "./crashes.repository";

/** As plain text, for whoever runs the server. */
export function describeFault({ report, times, firstSeenOn, lastSeenOn }: Fault): string {
  return [
    `${times} × ${report.errorName} (${report.kind}), app ${report.appVersion} on ${report.system}`,
    `First seen ${firstSeenOn}, last seen ${lastSeenOn}`,
    ...report.frames.map((frame) => `  at ${frame}`),
    ...report.components.map((component) => `  in ${component}`),
  ].join("\n");
}
