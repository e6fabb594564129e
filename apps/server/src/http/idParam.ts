import { Param } from "@nestjs/common";
import { idSchema } from "@savana/core";

/** A UUID in the route's path. */
export function IdParam(name = "id"): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
