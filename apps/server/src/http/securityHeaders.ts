import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

/** Helmet's 600 bytes of policies govern pages, so JSON and media go without them. */
export async function addSecurityHeaders(fastify: FastifyInstance): Promise<void> {
  await fastify.register(helmet, {
    global: false,
    // The proxy in front decides whether pages are served over HTTPS.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  fastify.addHook("onSend", async (_request, reply) => {
    const isPage = String(reply.getHeader("content-type")).startsWith("text/html");
    if (isPage) reply.helmet();
    else void reply.header("x-content-type-options", "nosniff");
  });
}
