const isRelease = process.env.NODE_ENV === "production";

if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith("https://")) {
  throw new Error("A release needs the server's https:// address in EXPO_PUBLIC_API_URL.");
}

module.exports = require("./createMetroConfig")(__dirname);
