import { createServer } from "./createServer";
import { migrate } from "./database/migrate";
import { Log } from "./platform/log";
import { readSettings, SettingsError } from "./platform/settings";

const log = new Log();

try {
  const settings = readSettings(process.env);
  await migrate(settings.databaseUrl);
  const server = await createServer(settings, log);
  server.enableShutdownHooks();
  await server.listen(settings.port, settings.host);
  log.info("Savana is listening", { host: settings.host, port: settings.port });
} catch (error) {
  if (error instanceof SettingsError) process.stderr.write(`${error.message}\n`);
  else log.error("Savana could not start", error);
  process.exit(1);
}
