import { type MemberSummary, type Role, ROLES, roleSchema } from "@savana/core";
import clsx from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../stores/session";
import { Badge } from "../common/Badge";
import { Select } from "../common/Select";

const AVATAR_COLORS = { listener: "bg-mint", moderator: "bg-blush", editor: "bg-selected" };

interface MemberRowProps {
  member: MemberSummary;
  onRole: (role: Role) => void;
}

export function MemberRow({ member, onRole }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isSelf = useSession(({ profile }) => profile?.id === member.id);
  const [initial] = member.displayName;

  return (
    <li className="flex flex-wrap items-center gap-x-4 gap-y-2">
      <span
        aria-hidden
        className={clsx(
          "grid size-11 place-items-center rounded-full font-semibold uppercase",
          AVATAR_COLORS[member.role],
        )}
      >
        {initial}
      </span>
      <div className="min-w-0 grow basis-40">
        <p className="font-semibold">
          {member.displayName} {isSelf && <Badge tone="accent">{t("members.you")}</Badge>}
        </p>
        <p className="text-secondary text-muted">{member.email}</p>
      </div>
      <div className="w-full sm:w-48">
        <Select
          aria-label={t("members.roleOf", { email: member.email })}
          value={member.role}
          onChange={(event) => onRole(roleSchema.parse(event.target.value))}
        >
          {ROLES.map((role) => (
            <option key={role} value={role}>
              {t(`roles.${role}`)}
            </option>
          ))}
        </Select>
      </div>
    </li>
  );
}
