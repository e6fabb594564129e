import { type MemberSummary, type Role, ROLES } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../components/common/Card";
import { EmptyState } from "../components/common/EmptyState";
import { Loaded, ShowMore } from "../components/common/Loaded";
import { PageHeader } from "../components/common/PageHeader";
import { Scene } from "../components/common/Scene";
import { SearchBox } from "../components/common/SearchBox";
import { MemberRow } from "../components/members/MemberRow";
import { RoleDialog } from "../components/members/RoleDialog";
import { usePagedList } from "../hooks/usePagedList";
import { listMembers } from "../services/api/membersApi";

const ROLE_SCENES = { listener: "lotus", moderator: "lamp", editor: "olaBook" } as const;

export function MembersPage(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [change, setChange] = useState<{ member: MemberSummary; role: Role }>();
  const list = usePagedList(["members", search], (page) => listMembers({ q: search, ...page }));

  return (
    <>
      <PageHeader title={t("frame.members")} about={t("members.about")} />
      <Card>
        <SearchBox label={t("members.search")} search={search} onSearch={setSearch} />
        <h2 className="font-display text-heading font-bold">
          {t(search ? "members.found" : "members.staff")}
        </h2>
        <Loaded query={list}>
          {({ items: members }) =>
            members.length === 0 ? (
              <EmptyState
                scene="forest"
                title={t("members.noMatchTitle")}
                text={t("members.noMatchText")}
              />
            ) : (
              <ul className="space-y-4">
                {members.map((member) => (
                  <MemberRow
                    key={member.id}
                    member={member}
                    onRole={(role) => setChange({ member, role })}
                  />
                ))}
              </ul>
            )
          }
        </Loaded>
        <ShowMore list={list} />
      </Card>
      <ul className="grid gap-3 md:grid-cols-3">
        {ROLES.map((role) => (
          <li key={role} className="flex items-center gap-4 rounded-card bg-faint p-4">
            <Scene name={ROLE_SCENES[role]} className="size-14 rounded-full" />
            <div>
              <p className="font-semibold">{t(`roles.${role}`)}</p>
              <p className="text-secondary text-muted">{t(`roleDuties.${role}`)}</p>
            </div>
          </li>
        ))}
      </ul>
      {change && <RoleDialog {...change} onClose={() => setChange(undefined)} />}
    </>
  );
}
