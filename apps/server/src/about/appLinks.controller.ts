import { Controller, Get } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import { Access } from "../access/access";
import { Settings } from "../platform/settings";

/** Android and iOS read these to learn that a talk's link may open the app. */
@Controller(".well-known")
@Access("anyone")
@ApiExcludeController()
export class AppLinksController {
  constructor(private readonly settings: Settings) {}

  @Get("assetlinks.json")
  android(): object[] {
    return this.settings.androidCertificates.map((fingerprint) => ({
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: this.settings.androidAppId,
        sha256_cert_fingerprints: [fingerprint],
      },
    }));
  }

  @Get("apple-app-site-association")
  ios(): object {
    const details = this.settings.iosAppIds.map((id) => ({
      appIDs: [id],
      components: [{ "/": "/talk/*" }],
    }));
    return { applinks: { details } };
  }
}
