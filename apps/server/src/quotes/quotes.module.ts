import { Module } from "@nestjs/common";
import { QuotesController } from "./quotes.controller";
import { QuotesRepository } from "./quotes.repository";

@Module({ controllers: [QuotesController], providers: [QuotesRepository] })
export class QuotesModule {}
