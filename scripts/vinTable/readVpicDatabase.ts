import { readFileSync } from 'node:fs';
import initSqlJs, { type Database } from 'sql.js';
import { z } from 'zod';

const ELEMENT_IDS = { body: 5, model: 28, series: 34 } as const;

const wmiRowSchema = z.object({
  wmi: z.string(),
  vehicleTypeId: z.number(),
  /** Null when several makes share the WMI. */
  make: z.string().nullable(),
});
/** Applies a VIN schema, vPIC's unit of patterns, to a WMI for a range of model years. */
const schemaLinkRowSchema = z.object({
  wmi: z.string(),
  schemaId: z.number(),
  firstYear: z.number(),
  lastYear: z.number().nullable(),
});
const patternRowSchema = z.object({ schemaId: z.number(), keys: z.string(), value: z.string() });
const modelPatternRowSchema = patternRowSchema.extend({ make: z.string() });

export type WmiRow = z.infer<typeof wmiRowSchema>;
export type SchemaLinkRow = z.infer<typeof schemaLinkRowSchema>;
export type PatternRow = z.infer<typeof patternRowSchema>;
export type ModelPatternRow = z.infer<typeof modelPatternRowSchema>;

export interface VpicData {
  wmis: WmiRow[];
  schemaLinks: SchemaLinkRow[];
  modelPatterns: ModelPatternRow[];
  seriesPatterns: PatternRow[];
  bodyPatterns: PatternRow[];
}

const WMI_QUERY = `
  SELECT upper(Wmi.Wmi) AS wmi, Wmi.VehicleTypeId AS vehicleTypeId, Make.Name AS make
  FROM Wmi
  LEFT JOIN (SELECT WmiId, MakeId FROM Wmi_Make GROUP BY WmiId HAVING count(*) = 1) AS SingleMake
    ON SingleMake.WmiId = Wmi.Id
  LEFT JOIN Make ON Make.Id = SingleMake.MakeId
  ORDER BY wmi`;

const SCHEMA_LINK_QUERY = `
  SELECT upper(Wmi.Wmi) AS wmi, VinSchemaId AS schemaId, YearFrom AS firstYear, YearTo AS lastYear
  FROM Wmi_VinSchema
  JOIN Wmi ON Wmi.Id = WmiId
  ORDER BY wmi, schemaId, firstYear`;

const MODEL_PATTERN_QUERY = `
  SELECT VinSchemaId AS schemaId, Keys AS keys, Model.Name AS value, Make.Name AS make
  FROM Pattern
  JOIN Model ON Model.Id = CAST(AttributeId AS INTEGER)
  JOIN Make_Model ON Make_Model.ModelId = Model.Id
  JOIN Make ON Make.Id = Make_Model.MakeId
  WHERE ElementId = ${ELEMENT_IDS.model}
  ORDER BY Pattern.Id`;

const SERIES_PATTERN_QUERY = `
  SELECT VinSchemaId AS schemaId, Keys AS keys, AttributeId AS value
  FROM Pattern
  WHERE ElementId = ${ELEMENT_IDS.series}
  ORDER BY Pattern.Id`;

const BODY_PATTERN_QUERY = `
  SELECT VinSchemaId AS schemaId, Keys AS keys, BodyStyle.Name AS value
  FROM Pattern
  JOIN BodyStyle ON BodyStyle.Id = CAST(AttributeId AS INTEGER)
  WHERE ElementId = ${ELEMENT_IDS.body}
  ORDER BY Pattern.Id`;

function selectRows<Row>(database: Database, query: string, rowSchema: z.ZodType<Row>): Row[] {
  const statement = database.prepare(query);
  const rows: Row[] = [];
  while (statement.step()) {
    rows.push(rowSchema.parse(statement.getAsObject()));
  }
  return rows;
}

/** `databasePath` is a SQLite copy of NHTSA's vPIC database. */
export async function readVpicDatabase(databasePath: string): Promise<VpicData> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(readFileSync(databasePath));
  try {
    return {
      wmis: selectRows(database, WMI_QUERY, wmiRowSchema),
      schemaLinks: selectRows(database, SCHEMA_LINK_QUERY, schemaLinkRowSchema),
      modelPatterns: selectRows(database, MODEL_PATTERN_QUERY, modelPatternRowSchema),
      seriesPatterns: selectRows(database, SERIES_PATTERN_QUERY, patternRowSchema),
      bodyPatterns: selectRows(database, BODY_PATTERN_QUERY, patternRowSchema),
    };
  } finally {
    database.close();
  }
}
