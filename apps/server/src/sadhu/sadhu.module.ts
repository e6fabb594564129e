import { Module } from "@nestjs/common";
import { SadhuController } from "./sadhu.controller";
import { SadhuRepository } from "./sadhu.repository";

@Module({ controllers: [SadhuController], providers: [SadhuRepository] })
export class SadhuModule {}
