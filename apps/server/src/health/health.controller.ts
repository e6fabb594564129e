import { Controller, Get } from "@nestjs/common";
import { Access } from "../access/access";
import { Database } from "../database/database";

@Controller("health")
@Access("anyone")
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  async check(): Promise<{ status: "ok" }> {
    await this.database.run("SELECT 1");
    return { status: "ok" };
  }
}
