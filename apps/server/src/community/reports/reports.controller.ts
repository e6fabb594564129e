import { Body, Controller, HttpCode, Post } from "@nestjs/common";
import { type NewReport, newReportSchema } from "@savana/core";
import { Access, type Caller, CurrentCaller } from "../../access/access";
import { ReportsService } from "./reports.service";

@Controller("reports")
@Access("listener")
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @HttpCode(204)
  file(
    @Body({ schema: newReportSchema }) report: NewReport,
    @CurrentCaller() caller: Caller,
  ): Promise<void> {
    return this.reports.file(report, caller);
  }
}
