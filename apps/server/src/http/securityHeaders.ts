import type { onSendHookHandler } from "fastify";
import helmet from "helmet";

// The proxy in front decides whether pages are served over HTTPS.
const protectPage = helmet({
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  crossOriginResourcePolicy: { policy: "cross-origin" },
});

export const DATA_HEADERS = { "x-content-type-options": "nosniff" };

const DATA_TYPE = /^(application\/json|audio\/)/;

/** A browser runs nothing in JSON or audio, so these are spared a page's 600 bytes of policies. */
export const addSecurityHeaders: onSendHookHandler = (request, reply, payload, done) => {
  if (reply.statusCode === 304 || DATA_TYPE.test(String(reply.getHeader("content-type")))) {
    void reply.headers(DATA_HEADERS);
    done(null, payload);
  } else {
    protectPage(request.raw, reply.raw, () => done(null, payload));
  }
};
