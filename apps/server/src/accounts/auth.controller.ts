import { Body, Controller, HttpCode, Ip, Post } from "@nestjs/common";
import {
  type CodeRequest,
  codeRequestSchema,
  type CodeVerify,
  codeVerifySchema,
  type RefreshRequest,
  refreshRequestSchema,
  type SignInReply,
  signInReplySchema,
  type Tokens,
  tokensSchema,
} from "@savana/core";
import { Access } from "../access/access";
import { Replies } from "../http/openApi";
import { AccountService } from "./account.service";
import { CodeService } from "./code.service";
import { TokenService } from "./token.service";

@Controller("auth")
@Access("anyone")
export class AuthController {
  constructor(
    private readonly accounts: AccountService,
    private readonly codes: CodeService,
    private readonly tokens: TokenService,
  ) {}

  @Post("code/request")
  @HttpCode(204)
  requestCode(
    @Body({ schema: codeRequestSchema }) request: CodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.codes.send(request, "signIn", ipAddress);
  }

  @Post("code/verify")
  @HttpCode(200)
  @Replies(signInReplySchema)
  verifyCode(
    @Body({ schema: codeVerifySchema }) attempt: CodeVerify,
    @Ip() ipAddress: string,
  ): Promise<SignInReply> {
    return this.accounts.signIn(attempt, ipAddress);
  }

  @Post("refresh")
  @HttpCode(200)
  @Replies(tokensSchema)
  refresh(@Body({ schema: refreshRequestSchema }) request: RefreshRequest): Promise<Tokens> {
    return this.tokens.refresh(request.refreshToken);
  }

  @Post("sign-out")
  @HttpCode(204)
  signOut(@Body({ schema: refreshRequestSchema }) request: RefreshRequest): Promise<void> {
    return this.tokens.revoke(request.refreshToken);
  }
}
