/** Models from before 1981, which the VIN table does not cover. */
const CLASSIC_MODELS_BY_MAKE: Partial<Record<string, string>> = {
  'American Motors': 'Ambassador, AMX, Gremlin, Hornet, Javelin, Matador, Pacer',
  Buick: 'Electra, LeSabre, Riviera, Skylark, Wildcat',
  Cadillac: 'DeVille, Eldorado, Fleetwood, Seville',
  Chevrolet: `Bel Air, Biscayne, Blazer, C10, C20, Camaro, Caprice, Chevelle, Corvair, Corvette,
    El Camino, Impala, K5, K10, K20, Malibu, Monte Carlo, Monza, Nomad, Nova, Vega`,
  Chrysler: 'Cordoba, Imperial, New Yorker, Newport',
  Datsun: '240Z, 260Z, 280Z, 280ZX, 510, 620, B210',
  Dodge: 'Aspen, Challenger, Charger, Coronet, D100, Dart, Monaco, Polara, Power Wagon, Super Bee',
  Ford: `Bronco, F-100, F-250, Fairlane, Falcon, Galaxie, Gran Torino, Granada, LTD, Maverick,
    Mustang, Pinto, Ranchero, Thunderbird, Torino`,
  International: 'Scout, Travelall',
  Jeep: 'CJ-5, CJ-7, Commando, Wagoneer',
  Mercury: 'Comet, Cougar, Cyclone, Marquis, Montego, Monterey',
  MG: 'MGA, MGB, Midget',
  Oldsmobile: '442, Cutlass, Delta 88, Toronado',
  Plymouth: 'Barracuda, Belvedere, Duster, Fury, GTX, Road Runner, Satellite, Valiant, Volare',
  Pontiac: 'Bonneville, Catalina, Firebird, Grand Prix, GTO, LeMans, Tempest, Trans Am, Ventura',
  Toyota: 'Celica, Corona, FJ40, Land Cruiser',
  Triumph: 'Spitfire, TR4, TR6, TR7',
  Volkswagen: 'Beetle, Karmann Ghia, Super Beetle, Thing',
};

export function listClassicModelNames(make: string): string[] {
  return CLASSIC_MODELS_BY_MAKE[make]?.split(/,\s+/) ?? [];
}
