import fc from "fast-check";
import { z } from "zod";
import { addDays } from "@/utils";

type JsonSchema = z.core.JSONSchema.JSONSchema;

const MAX_ITEM_COUNT = 3;
const MAX_MAGNITUDE = 1e6;

/** Generates JSON values that `schema` accepts, so that a property covers a new table without a change. */
export function createSchemaArbitrary<T>(schema: z.ZodType<T>): fc.Arbitrary<T> {
  return convertToArbitrary(z.toJSONSchema(schema))
    .map((value): T => JSON.parse(JSON.stringify(value)))
    .filter((value) => schema.safeParse(value).success);
}

function convertToArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(convertToArbitrary));
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => convertToArbitrary({ ...schema, type })));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.const !== undefined) return fc.constant(schema.const);

  const range = {
    min: Math.max(schema.minimum ?? -Infinity, -MAX_MAGNITUDE),
    max: Math.min(schema.maximum ?? Infinity, MAX_MAGNITUDE),
  };
  switch (schema.type) {
    case "null":
      return fc.constant(null);
    case "boolean":
      return fc.boolean();
    case "integer":
      return fc.integer(range);
    case "number":
      return fc.double({ ...range, noNaN: true });
    case "string":
      return schema.format === "date"
        ? fc.nat(400).map((dayCount) => addDays("2026-01-01", dayCount))
        : fc.string({ unit: "binary", minLength: schema.minLength });
    case "array":
      return fc.array(convertToArbitrary(schema.items as JsonSchema), { maxLength: MAX_ITEM_COUNT });
    case "object": {
      const fields = Object.entries(schema.properties ?? {});
      return fc.record(
        Object.fromEntries(fields.map(([name, field]) => [name, convertToArbitrary(field as JsonSchema)])),
      );
    }
    default:
      throw new Error(`Unsupported JSON schema: ${JSON.stringify(schema)}`);
  }
}
