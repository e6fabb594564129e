import {
  CODE_LENGTH,
  type CodeRequest,
  codeRequestSchema,
  type CodeVerify,
  codeVerifySchema,
  NEUTRAL_NAMES,
  type Profile,
  profileChangesSchema,
  refreshRequestSchema,
  type SignInReply,
  type Tokens,
} from "@savana/core";
import { type FakeArea, parse, refuse, route } from "./routing";
import type { FakeState } from "./state";

export type FakeMember = Profile & Tokens;

interface AccountHelpers {
  /** A new listener, signed in already, unless `fields` say otherwise. */
  addMember(fields?: Partial<Profile>): FakeMember;
  /** The server's own copy, so that a test can change its role or suspension. */
  findMember(email: string | undefined): Profile | undefined;
  /** The code in the last mail to this address. */
  lastCodeFor(email: string): string;
  /** Every access token issued so far gets 401 from now on. Refresh tokens stay good. */
  expireAccessTokens(): void;
  /** Every token issued so far gets 401 from now on, refresh tokens too. */
  endSignIns(): void;
}

interface SignIn {
  memberId: string;
  /** The newest refresh token, and the one before it. */
  refreshTokens: string[];
}

// Codes count up from here, so that each has leading zeros for a careless client to lose.
const FIRST_CODE = 4217;

function addProfile(fields: Partial<Profile>, state: FakeState): Profile {
  const { id = state.newId(), role = "listener" } = fields;
  const profile: Profile = {
    id,
    email: `${id}@example.org`,
    displayName: `A ${role}`,
    language: "en",
    role,
    suspendedUntil: null,
    reminderTime: null,
    wifiOnly: true,
    createdAt: state.now(),
    changedAt: null,
    ...fields,
  };
  state.members.set(id, profile);
  return profile;
}

export function accountsArea(state: FakeState): FakeArea<AccountHelpers> {
  const mails: (CodeRequest & { code: string; isUsed?: boolean })[] = [];
  let signIns: SignIn[] = [];

  function issueAccessToken(memberId: string): string {
    const accessToken = `access-${state.newId()}`;
    state.accessTokens.set(accessToken, memberId);
    return accessToken;
  }

  function startSignIn(memberId: string): Tokens {
    const refreshToken = `refresh-${state.newId()}`;
    signIns.push({ memberId, refreshTokens: [refreshToken] });
    return { accessToken: issueAccessToken(memberId), refreshToken };
  }

  function findMember(email: string | undefined): Profile | undefined {
    return [...state.members.values()].find((member) => member.email === email);
  }

  const mailsTo = (email: string): typeof mails => mails.filter((mail) => mail.email === email);

  function verify({ email, code }: CodeVerify): SignInReply {
    const { language = "si" } =
      mailsTo(email).find((mail) => mail.code === code && !mail.isUsed) ??
      refuse(401, "wrong_code");
    for (const mail of mailsTo(email)) mail.isUsed = true;
    const known = findMember(email);
    const profile =
      known ?? addProfile({ email, language, displayName: NEUTRAL_NAMES[language] }, state);
    return { ...startSignIn(profile.id), profile, isNewAccount: !known };
  }

  function refresh(used: string): Tokens {
    const signIn = signIns.find(({ refreshTokens }) => refreshTokens.includes(used));
    if (!signIn || !state.members.has(signIn.memberId)) refuse(401, "unauthorized");
    const successor = signIn.refreshTokens[signIn.refreshTokens.indexOf(used) + 1];
    const refreshToken = successor ?? `refresh-${state.newId()}`;
    signIn.refreshTokens = [used, refreshToken];
    return { accessToken: issueAccessToken(signIn.memberId), refreshToken };
  }

  return {
    routes: [
      route("POST /auth/code/request", "anyone", ({ body }) => {
        const code = String(FIRST_CODE + mails.length).padStart(CODE_LENGTH, "0");
        mails.push({ ...parse(codeRequestSchema, body), code });
      }),
      route("POST /auth/code/verify", "anyone", ({ body }) =>
        verify(parse(codeVerifySchema, body)),
      ),
      route("POST /auth/refresh", "anyone", ({ body }) =>
        refresh(parse(refreshRequestSchema, body).refreshToken),
      ),
      route("POST /auth/sign-out", "anyone", ({ body }) => {
        const { refreshToken } = parse(refreshRequestSchema, body);
        signIns = signIns.filter(({ refreshTokens }) => !refreshTokens.includes(refreshToken));
      }),
      route("GET /account", "listener", ({ caller }) => caller),
      route("PATCH /account", "listener", ({ caller, body }) =>
        Object.assign(caller, { changedAt: state.now() }, parse(profileChangesSchema, body)),
      ),
      route("DELETE /account", "listener", ({ caller }) => {
        state.members.delete(caller.id);
        for (const clearUp of state.onAccountDeleted) clearUp(caller.id);
      }),
    ],
    helpers: {
      addMember(fields = {}) {
        const profile = addProfile(fields, state);
        return { ...profile, ...startSignIn(profile.id) };
      },
      findMember,
      lastCodeFor: (email) => mailsTo(email).at(-1)?.code ?? refuse(404, "not_found"),
      expireAccessTokens: () => state.accessTokens.clear(),
      endSignIns() {
        state.accessTokens.clear();
        signIns = [];
      },
    },
  };
}
