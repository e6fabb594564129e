import { Body, Controller, Delete, Get, HttpCode, Patch } from "@nestjs/common";
import {
  type Profile,
  type ProfileChanges,
  profileChangesSchema,
  profileSchema,
} from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../access/access";
import { Replies } from "../http/openApi";
import { AccountService } from "./account.service";

@Controller("account")
@Access("listener")
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Get()
  @Replies(profileSchema)
  profile(@CurrentCaller() caller: Caller): Promise<Profile> {
    return this.accounts.profile(caller.id);
  }

  @Patch()
  @Replies(profileSchema)
  change(
    @CurrentCaller() caller: Caller,
    @Body({ schema: profileChangesSchema }) changes: ProfileChanges,
  ): Promise<Profile> {
    return this.accounts.change(caller.id, changes);
  }

  @Delete()
  @HttpCode(204)
  delete(@CurrentCaller() caller: Caller): Promise<void> {
    return this.accounts.delete(caller.id);
  }
}
