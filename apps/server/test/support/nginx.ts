import { execFile, spawnSync } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir, userInfo } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import getPort from "get-port";

export const HOST_NAME = "savana.example.org";
export const HAS_NGINX = spawnSync("nginx", ["-v"]).status === 0;

const DEPLOY_DIRECTORY = path.resolve(import.meta.dirname, "../../../../deploy");
const run = promisify(execFile);

export interface Nginx {
  /** The site without TLS. */
  url: string;
  tlsUrl: string;
  /** Holds its logs and its self-signed `fullchain.pem`. */
  directory: string;
  stop(): Promise<void>;
}

export interface NginxOptions {
  instanceUrls: string[];
  mediaDirectory: string;
  /** Another site than deploy/nginx.conf. */
  siteFile?: string;
  /** Parameters of the `listen` directive behind `url`. */
  listenOptions?: string;
}

/** One worker of nginx from PATH, on the files in deploy/ with their ports and folders changed. */
export async function startNginx(options: NginxOptions): Promise<Nginx> {
  const {
    instanceUrls,
    mediaDirectory,
    siteFile = path.join(DEPLOY_DIRECTORY, "nginx.conf"),
  } = options;
  const directory = await mkdtemp(path.join(tmpdir(), "savana-nginx-"));
  const freeAddress = async (): Promise<string> =>
    `127.0.0.1:${await getPort({ host: "127.0.0.1" })}`;
  const [address, tlsAddress] = [await freeAddress(), await freeAddress()];
  const upstreams = instanceUrls.map((url) => `server ${new URL(url).host} max_fails=0;\n`);

  const site = (await readFile(siteFile, "utf8"))
    .replace(/( *server 127\.0\.0\.1:.*\n)+/, upstreams.join(""))
    .replace("listen 80", `listen ${await freeAddress()}`)
    .replace("listen 443", `listen ${address} ${options.listenOptions ?? ""}; listen ${tlsAddress}`)
    .replace("/var/lib/savana/media", mediaDirectory)
    .replaceAll(`/etc/letsencrypt/live/${HOST_NAME}`, directory);
  const temporaryPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (name) => `${name}_temp_path ${name};\n`,
  );
  const configuration = (await readFile(path.join(DEPLOY_DIRECTORY, "nginx-main.conf"), "utf8"))
    .replace("user www-data", `user ${userInfo().username}`)
    .replace("worker_processes auto", "worker_processes 1")
    .replace("include /etc/nginx/conf.d/*.conf;", () => site)
    .replace("include /etc/nginx/sites-enabled/*;", temporaryPaths.join(""))
    .replace("/run/nginx.pid", "nginx.pid")
    .replaceAll("/var/log/nginx", directory);
  await writeFile(path.join(directory, "nginx.conf"), configuration);

  const certificate = `req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=${HOST_NAME}`;
  await run("openssl", certificate.split(" "), { cwd: directory });
  const nginxArguments = ["-p", directory, "-c", "nginx.conf", "-e", "error.log"];
  await run("nginx", nginxArguments);

  return {
    url: `http://${address}`,
    tlsUrl: `https://${tlsAddress}`,
    directory,
    async stop() {
      await run("nginx", [...nginxArguments, "-s", "stop"]);
      await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
