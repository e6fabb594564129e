import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

export async function addDefaultHeaders(fastify: FastifyInstance): Promise<void> {
  await fastify.register(helmet, {
    global: false,
    // The proxy in front decides whether pages are served over HTTPS.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  fastify.addHook("onSend", async (_request, reply) => {
    // A client may keep the reply, but must check its ETag before reuse.
    if (!reply.hasHeader("cache-control")) void reply.header("cache-control", "private, no-cache");
    // Helmet's 600 bytes of policies govern pages, so JSON and media go without them.
    if (String(reply.getHeader("content-type")).startsWith("text/html")) reply.helmet();
    else void reply.header("x-content-type-options", "nosniff");
  });
}
