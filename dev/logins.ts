import type { Role } from "@savana/core";

export interface Login {
  id: string;
  email: string;
  displayName: string;
  role: Role;
}

/** Test accounts. They sign in like anyone else, with a code from the local inbox. */
export const LOGINS: Record<Role, Login> = {
  listener: {
    id: "5a7a0000-0000-4000-8000-000000000001",
    email: "listener@savana.test",
    displayName: "A listener",
    role: "listener",
  },
  moderator: {
    id: "5a7a0000-0000-4000-8000-000000000002",
    email: "moderator@savana.test",
    displayName: "A moderator",
    role: "moderator",
  },
  editor: {
    id: "5a7a0000-0000-4000-8000-000000000003",
    email: "editor@savana.test",
    displayName: "Monastery office",
    role: "editor",
  },
};
