import { splitWordList } from './wordList';
import { isAbbreviation } from '../text/abbreviations';

/** Each entry lists the bodies that its codes can mean. The first is the default. */
const BODY_CODES: [bodies: string[], codes: string][] = [
  [['Sedan'], 'SEDAN SD SDN SED SEDN'],
  [['Coupe'], 'COUPE CP CPE COUP COU 2DSD 2DSDN 2DRSD 2DRSDN 2S'],
  [['Convertible'], 'CONVERTIBLE CV CN CON CONV CNV CVT CONVT CONVERT CABRIOLET ROADSTER RDSTR'],
  [['Hatchback'], 'HATCHBACK HB HBK HTBK HCHBK HATCH HATCHBK HTCH LIFTBACK LB 2H 3H 4H 5H'],
  [['Hardtop', 'Coupe', 'Sedan'], 'HARDTOP HT HDTP 2T 4T'],
  [['Wagon', 'SUV', 'Minivan'], 'WAGON STATIONWAGON STAWAG STAWGN STWAG STWGN SW WAG WGN WG'],
  [
    ['SUV', 'Wagon', 'Minivan', 'Van'],
    'SUBN 2W 4W T4W MP MPV MPVH MULTIPURPOSE MULTIPURPOSEVEHICLE',
  ],
  [
    ['SUV'],
    `SUV UT UTL UTIL UTILITY UP UV LL SU SPUT SPTUT SPTUTL SPTUTIL SPORTUTIL SPORTUTILITY
     SPORTUTILITYVEHICLE UTILITYVEHICLE CARRYALL CROSSOVER`,
  ],
  [
    ['Pickup'],
    `PICKUP PICKUPTRUCK PK PU TPU PKP PKUP PICK PCKUP CREWCAB CREWPIC EXTCAB EXTENDEDCAB REGCAB
     REGULARCAB QUADCAB CLUBCAB DOUBLECAB SUPERCAB SUPERCREW`,
  ],
  [['Truck', 'Pickup'], 'TRUCK TK TRK TRCK TR CB CABCHASSIS FLATBED DUMP TRACTOR'],
  [['Van'], 'VAN VN PV PVAN CARGOVAN PASSENGERVAN PASSVAN SPORTVAN'],
  [['Minivan'], 'MINIVAN MVAN'],
  [['Motorcycle'], 'MOTORCYCLE MC MCY MCYC CYCLE'],
  [['Motor Home'], 'MOTORHOME MH'],
  [['Limousine'], 'LIMOUSINE LIMO LM'],
  [['Bus'], 'BUS BU'],
  [['Trailer'], 'TRAILER TRLR TRL'],
  [
    ['2 Door', 'Coupe', 'Convertible', 'Hatchback', 'SUV', 'Pickup'],
    '2D 2DR 2DOOR TWODOOR TUDOR P2D',
  ],
  [['3 Door', 'Hatchback', 'Coupe', 'Pickup', 'Van'], '3D 3DR 3DOOR'],
  [
    ['4 Door', 'Sedan', 'Hatchback', 'Wagon', 'SUV', 'Pickup', 'Minivan'],
    '4D 4DR 4DOOR FOURDOOR FODOR FORDOR P4D 4S',
  ],
  [['5 Door', 'Hatchback', 'Wagon', 'SUV', 'Minivan'], '5D 5DR 5DOOR'],
];

const BODIES_BY_CODE = new Map(
  BODY_CODES.flatMap(([bodies, codes]) => splitWordList(codes).map((code) => [code, bodies])),
);

const CODES_BY_BODY = new Map(BODY_CODES.map(([[body], codes]) => [body, splitWordList(codes)]));

/** Codes whose meaning differs between states, or that are also state codes. */
const AMBIGUOUS_BODIES_BY_CODE: Partial<Record<string, string[]>> = {
  SV: ['SUV', 'Van', 'Minivan'],
  VA: ['Van', 'Minivan'],
};

const MIN_ABBREVIATION_LENGTH = 4;
const DOOR_COUNT_PATTERNS = [/^[2-5](?:DOOR|DR|D)/, /^[2-5]/, /[2-5](?:DOOR|DR|D)$/];

/** Returns the bodies that `key` can mean. A door count may precede or follow a code: `4DSD`. */
export function findBodies(key: string): string[] | undefined {
  const codes = [key, ...DOOR_COUNT_PATTERNS.map((pattern) => key.replace(pattern, ''))];
  return codes.map((code) => BODIES_BY_CODE.get(code)).find(Boolean);
}

/** True when `key`, which `findBodies` does not list, can stand for `body`: `UTILI` for an SUV. */
export function canMeanBody(key: string, body: string): boolean {
  if (key.length < MIN_ABBREVIATION_LENGTH) return !!AMBIGUOUS_BODIES_BY_CODE[key]?.includes(body);
  return !!CODES_BY_BODY.get(body)?.some((code) => isAbbreviation(key, code));
}
