import { Global, Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { AccessGuard } from "./access.guard";
import { AccessService } from "./access.service";
import { AccessTokens } from "./accessTokens";

@Global()
@Module({
  providers: [AccessService, AccessTokens, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [AccessService, AccessTokens],
})
export class AccessModule {}
