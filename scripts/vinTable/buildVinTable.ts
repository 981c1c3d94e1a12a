import { groupBy } from './groupBy';
import { mergeRules } from './mergeRules';
import { parseVpicKeys } from './parseVpicKeys';
import type {
  ModelPatternRow,
  PatternRow,
  SchemaLinkRow,
  VpicData,
  WmiRow,
} from './readVpicDatabase';
import { formatBodyName, formatMakeName, formatModelName, formatSeriesName } from './vpicNames';
import { COMMON_MAKES } from '../../src/domain/vin/commonMakes';
import { BASE_YEAR, serializeRules } from '../../src/domain/vin/vinRules';
import {
  MAKE_MODEL_SEPARATOR,
  MODELS_WITH_SERIES,
  VEHICLE_TYPE_CODES,
  type VinTable,
} from '../../src/domain/vin/vinTable';

/** The schemas that apply to exactly the WMIs in `wmis`, so that their rules are stored once. */
interface RuleSet {
  wmis: string[];
  schemaLinks: SchemaLinkRow[];
}

/** The end of the second 30-year cycle of model year codes. */
const MAX_YEAR = 2039;
const HIGH_VOLUME_WMI_LENGTH = 3;
const MIN_DOMINANT_MAKE_RATIO = 0.9;

/** Keys are vPIC vehicle type IDs. Low-speed and off-road vehicles are omitted. */
const TYPE_CODES_BY_ID: Record<number, string> = {
  1: VEHICLE_TYPE_CODES.motorcycle,
  2: VEHICLE_TYPE_CODES.car,
  3: VEHICLE_TYPE_CODES.truck,
  5: VEHICLE_TYPE_CODES.truck, // Bus
  6: VEHICLE_TYPE_CODES.trailer,
  7: VEHICLE_TYPE_CODES.car, // Multipurpose passenger vehicle
  10: VEHICLE_TYPE_CODES.truck, // Incomplete vehicle
};

function isTrailerWmi({ vehicleTypeId }: WmiRow): boolean {
  return TYPE_CODES_BY_ID[vehicleTypeId] === VEHICLE_TYPE_CODES.trailer;
}

/** Omits the low-volume builders of trailers and motorcycles, which hold most of vPIC's WMIs. */
function isIncludedWmi({ wmi, vehicleTypeId }: WmiRow): boolean {
  const typeCode = TYPE_CODES_BY_ID[vehicleTypeId];
  if (typeCode === VEHICLE_TYPE_CODES.trailer || typeCode === VEHICLE_TYPE_CODES.motorcycle) {
    return wmi.length === HIGH_VOLUME_WMI_LENGTH;
  }
  return typeCode !== undefined;
}

function listRuleSets(schemaLinks: SchemaLinkRow[]): RuleSet[] {
  const linksBySchema = groupBy(
    schemaLinks,
    (link) => `${link.schemaId} ${link.firstYear} ${link.lastYear}`,
  );
  const schemasByWmis = groupBy([...linksBySchema.values()], (links) =>
    links.map((link) => link.wmi).join(' '),
  );
  return [...schemasByWmis].map(([wmis, schemas]) => ({
    wmis: wmis.split(' '),
    schemaLinks: schemas.flatMap((links) => links.slice(0, 1)),
  }));
}

function serializeRuleSets(ruleSets: RuleSet[], patternRows: PatternRow[]): string[] {
  const rowsBySchemaId = groupBy(patternRows, (row) => row.schemaId);
  return ruleSets.map(({ schemaLinks }) => {
    const rules = schemaLinks.flatMap((link) => {
      const firstYear = Math.max(link.firstYear, BASE_YEAR);
      const lastYear = Math.min(link.lastYear ?? MAX_YEAR, MAX_YEAR);
      return (rowsBySchemaId.get(link.schemaId) ?? []).flatMap(({ keys, value }) => {
        const pattern = parseVpicKeys(keys);
        return pattern && firstYear <= lastYear ? [{ value, firstYear, lastYear, pattern }] : [];
      });
    });
    return serializeRules(mergeRules(rules));
  });
}

/** Maps each WMI to the make of nearly all its model patterns, where there is one. */
function findDominantMakes(
  schemaLinks: SchemaLinkRow[],
  modelRows: ModelPatternRow[],
): Map<string, string> {
  const rowsBySchemaId = groupBy(modelRows, (row) => row.schemaId);
  const dominantMakes = new Map<string, string>();
  for (const [wmi, links] of groupBy(schemaLinks, (link) => link.wmi)) {
    const wmiRows = links.flatMap((link) => rowsBySchemaId.get(link.schemaId) ?? []);
    for (const [make, makeRows] of groupBy(wmiRows, (row) => row.make)) {
      if (makeRows.length >= MIN_DOMINANT_MAKE_RATIO * wmiRows.length) {
        dominantMakes.set(wmi, make);
      }
    }
  }
  return dominantMakes;
}

function serializeManufacturer(row: WmiRow, ruleSets: RuleSet[], dominantMake = ''): string {
  const indexes = ruleSets.flatMap(({ wmis }, index) => (wmis.includes(row.wmi) ? [index] : []));
  const defaultMake = row.make === null ? dominantMake : formatMakeName(row.make);
  return [TYPE_CODES_BY_ID[row.vehicleTypeId], defaultMake, ...indexes].join('\t');
}

function listSeriesPatterns(seriesRows: PatternRow[], modelRows: PatternRow[]): PatternRow[] {
  const schemaIds = new Set(
    modelRows.filter((row) => MODELS_WITH_SERIES.includes(row.value)).map((row) => row.schemaId),
  );
  return seriesRows
    .map((row) => ({ ...row, value: formatSeriesName(row.value) }))
    .filter((row) => schemaIds.has(row.schemaId) && row.value !== '');
}

/** vPIC files some makes as a prefix of another make's models, such as Toyota's `Scion xB`. */
function listModelsOfMake(make: string, modelRows: ModelPatternRow[]): string[] {
  const prefix = `${make} `;
  const ownNames = modelRows.filter((row) => row.make === make).map((row) => row.value);
  const prefixedNames = modelRows
    .filter((row) => row.value.startsWith(prefix))
    .map((row) => row.value.slice(prefix.length));
  return [...new Set(ownNames.length > 0 ? ownNames : prefixedNames)].filter(Boolean).sort();
}

export function buildVinTable(vpicData: VpicData): VinTable {
  const wmiRows = vpicData.wmis.filter(isIncludedWmi);
  // A trailer's model in vPIC is usually its builder's name, so trailers get no rules.
  const wmisWithRules = new Set(wmiRows.filter((row) => !isTrailerWmi(row)).map((row) => row.wmi));
  const schemaLinks = vpicData.schemaLinks.filter((link) => wmisWithRules.has(link.wmi));
  const schemaIds = new Set(schemaLinks.map((link) => link.schemaId));
  const ruleSets = listRuleSets(schemaLinks);
  const modelRows = vpicData.modelPatterns
    .filter((row) => schemaIds.has(row.schemaId))
    .map((row) => ({ ...row, make: formatMakeName(row.make), value: formatModelName(row.value) }));
  const makeNames = [...new Set(modelRows.map((row) => row.make))];
  const dominantMakes = findDominantMakes(schemaLinks, modelRows);

  return {
    manufacturers: Object.fromEntries(
      wmiRows.map((row) => [
        row.wmi,
        serializeManufacturer(row, ruleSets, dominantMakes.get(row.wmi)),
      ]),
    ),
    modelRules: serializeRuleSets(
      ruleSets,
      modelRows.map((row) => ({
        ...row,
        value: [makeNames.indexOf(row.make), row.value].join(MAKE_MODEL_SEPARATOR),
      })),
    ),
    seriesRules: serializeRuleSets(
      ruleSets,
      listSeriesPatterns(vpicData.seriesPatterns, modelRows),
    ),
    bodyRules: serializeRuleSets(
      ruleSets,
      vpicData.bodyPatterns.map((row) => ({ ...row, value: formatBodyName(row.value) })),
    ),
    makeNames,
    modelNames: Object.fromEntries(
      COMMON_MAKES.map((make) => [make, listModelsOfMake(make, modelRows).join('\t')]),
    ),
  };
}
