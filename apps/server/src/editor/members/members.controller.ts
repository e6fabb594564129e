import { Body, Controller, Get, Patch, Query } from "@nestjs/common";
import {
  memberPageSchema,
  type MemberQuery,
  memberQuerySchema,
  type MemberSummary,
  memberSummarySchema,
  type Page,
  type RoleChange,
  roleChangeSchema,
} from "@savana/core";
import { z } from "zod";
import { Access } from "../../access/access";
import { Replies } from "../../http/openApi";
import { readCursor, toPage } from "../../http/paging";
import { IdParam } from "../../http/validation";
import { MembersRepository } from "./members.repository";

@Controller("editor/members")
@Access("editor")
export class MembersController {
  constructor(private readonly members: MembersRepository) {}

  @Get()
  @Replies(memberPageSchema)
  async list(
    @Query({ schema: memberQuerySchema }) query: MemberQuery,
  ): Promise<Page<MemberSummary>> {
    const rows = await this.members.list(query, readCursor(query.cursor, z.email()));
    return toPage(rows, query.limit, (member) => member.email);
  }

  @Patch(":id")
  @Replies(memberSummarySchema)
  setRole(
    @IdParam() id: string,
    @Body({ schema: roleChangeSchema }) { role }: RoleChange,
  ): Promise<MemberSummary> {
    return this.members.setRole(id, role);
  }
}
