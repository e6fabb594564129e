import { Module } from "@nestjs/common";
import { AccountController } from "./account.controller";
import { AccountRepository } from "./account.repository";
import { AccountService } from "./account.service";
import { AuthController } from "./auth.controller";
import { CodeRepository } from "./code.repository";
import { CodeService } from "./code.service";
import { DeletionController } from "./deletion.controller";
import { ExpiryJob } from "./expiry.job";
import { TokenRepository } from "./token.repository";
import { TokenService } from "./token.service";

@Module({
  controllers: [AccountController, AuthController, DeletionController],
  providers: [
    AccountRepository,
    AccountService,
    CodeRepository,
    CodeService,
    ExpiryJob,
    TokenRepository,
    TokenService,
  ],
})
export class AccountsModule {}
