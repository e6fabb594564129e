import type { MemberQuery, MemberSummary, Page, Role } from "@savana/core";
import { api } from "./client";

export async function listMembers(params: MemberQuery): Promise<Page<MemberSummary>> {
  return (await api.get("/members", { params })).data;
}

export async function setRole(id: string, role: Role): Promise<void> {
  await api.patch(`/members/${id}`, { role });
}
