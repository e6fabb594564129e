import { type CrashReport, errorNameSchema, MOST_CRASH_FRAMES } from "@savana/core";

// Hermes writes "    at save (address at /path/main.jsbundle:1:2345)".
const FRAME = /^ +at (?:(?:new |async )?([\w$.]{1,80}) )?.*:(\d{1,9}):(\d{1,9})\)?$/;

/** The path is left out, because on an iPhone it holds an id of the installation. */
function framesIn(stack: string): string[] {
  const frames = stack.split("\n").flatMap((text) => {
    const [, name = "anonymous", line, column] = FRAME.exec(text) ?? [];
    return line ? [`${name}@${line}:${column}`] : [];
  });
  return frames.slice(0, MOST_CRASH_FRAMES);
}

/** Where in our code an error happened. Its message is left out, since it can quote a person. */
export function traceOf(
  thrown: unknown,
  componentStack = "",
): Pick<CrashReport, "errorName" | "frames" | "components"> {
  const components = framesIn(componentStack);
  if (!(thrown instanceof Error)) return { errorName: "NotAnError", frames: [], components };
  return {
    errorName: errorNameSchema.catch("Error").parse(thrown.name),
    // A stack begins with the message, and a line of that could pass for a frame.
    frames: framesIn((thrown.stack ?? "").replace(thrown.message, "")),
    components,
  };
}
