import type { INestApplication } from "@nestjs/common";
import { ApiResponse, DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import type { z } from "zod";

/** Names the schema of a route's successful reply in the OpenAPI document. */
export function Replies(schema: z.ZodType): MethodDecorator {
  return ApiResponse({ status: "2XX", standardSchema: schema });
}

export function serveOpenApi(server: INestApplication): void {
  const heading = new DocumentBuilder().setTitle("Savana").addBearerAuth().build();
  SwaggerModule.setup("openapi", server, () => SwaggerModule.createDocument(server, heading), {
    ui: false,
    raw: ["json"],
    jsonDocumentUrl: "openapi.json",
  });
}
