/** Checks the server's address as the app starts, so that a wrong build fails at its first run. */
export function checkApiUrl(url: string | undefined, build: { isRelease: boolean }): string {
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address.");
  if (build.isRelease && !url.startsWith("https://")) {
    throw new Error("A release build needs an https:// address in EXPO_PUBLIC_API_URL.");
  }
  return url.replace(/\/+$/, "");
}
