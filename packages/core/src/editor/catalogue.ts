import { z } from "zod";
import { pageOf } from "../api/paging";
import { idSchema, instantSchema, listSchema } from "../api/values";
import { contentStatusSchema } from "../content/schemas";
import { versionSchema } from "./fields";
import { itemFieldsSchema } from "./items";

export const MAX_CATALOGUE_ROWS = 10_000;

/** What the catalogue spreadsheet can change. */
export const catalogueFieldsSchema = itemFieldsSchema.omit({ bodySi: true, bodyEn: true });
export type CatalogueFields = z.infer<typeof catalogueFieldsSchema>;

const catalogueItemSchema = catalogueFieldsSchema.extend({
  id: idSchema,
  version: versionSchema,
  status: contentStatusSchema,
  scheduledFor: instantSchema.nullable(),
  fileName: z.string().nullable(),
});
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;
export const cataloguePageSchema = pageOf(catalogueItemSchema);

const catalogueChangeSchema = catalogueFieldsSchema
  .partial()
  .extend({ id: idSchema, version: versionSchema });
export type CatalogueChange = z.infer<typeof catalogueChangeSchema>;

export const catalogueImportSchema = z.object({
  changes: listSchema(catalogueChangeSchema, MAX_CATALOGUE_ROWS),
});
export type CatalogueImport = z.infer<typeof catalogueImportSchema>;
