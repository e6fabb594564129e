import { Controller, Get, Header } from "@nestjs/common";
import { ApiExcludeEndpoint } from "@nestjs/swagger";
import { type About, aboutSchema } from "@savana/core";
import { Access } from "../access/access";
import { Replies } from "../http/openApi";
import { HTML_TYPE } from "../http/webPage";
import { Settings } from "../platform/settings";
import { privacyPage } from "./privacyPage";

@Controller()
@Access("anyone")
export class AboutController {
  constructor(private readonly settings: Settings) {}

  @Get("about")
  @Replies(aboutSchema)
  about(): About {
    return { contactEmail: this.settings.contactEmail };
  }

  @Get("privacy")
  @Header("content-type", HTML_TYPE)
  @ApiExcludeEndpoint()
  privacy(): string {
    return privacyPage(this.settings.contactEmail);
  }
}
