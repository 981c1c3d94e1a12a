/**
 * The migration at index N upgrades `user_version` N to N + 1.
 * A released migration is never edited: append a new one.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE deals (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    status TEXT NOT NULL,
    saleDate TEXT NOT NULL,
    salePrice INTEGER,
    paymentMethod TEXT NOT NULL,
    saleState TEXT NOT NULL,
    notes TEXT NOT NULL,
    dealerNo TEXT NOT NULL,
    titlePhotoPath TEXT,
    signaturePhotoPath TEXT,
    pdfPath TEXT,
    pdfOutdated INTEGER NOT NULL,
    hasNotaryPage INTEGER NOT NULL,
    purchaseCost INTEGER,
    repairsAndFees INTEGER,
    searchText TEXT NOT NULL,
    formMetadata TEXT NOT NULL
  ) STRICT;

  -- Orders the sales history, and covers its search and totals.
  CREATE INDEX dealsBySaleDate ON deals (saleDate, createdAt, id, status, salePrice, searchText);

  CREATE TABLE vehicles (
    dealId TEXT PRIMARY KEY NOT NULL REFERENCES deals (id) ON DELETE CASCADE,
    vin TEXT NOT NULL,
    year INTEGER,
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    body TEXT NOT NULL,
    color TEXT NOT NULL,
    odometer INTEGER,
    odometerUnit TEXT NOT NULL,
    odometerStatus TEXT NOT NULL,
    titleNumber TEXT NOT NULL,
    titleState TEXT NOT NULL,
    titleBrand TEXT NOT NULL
  ) STRICT;

  CREATE TABLE parties (
    dealId TEXT NOT NULL REFERENCES deals (id) ON DELETE CASCADE,
    role TEXT NOT NULL,
    name TEXT NOT NULL,
    businessName TEXT NOT NULL,
    address1 TEXT NOT NULL,
    address2 TEXT NOT NULL,
    city TEXT NOT NULL,
    state TEXT NOT NULL,
    zip TEXT NOT NULL,
    phone TEXT NOT NULL,
    licenseNo TEXT NOT NULL,
    PRIMARY KEY (dealId, role)
  ) STRICT;

  CREATE TABLE signatures (
    dealId TEXT NOT NULL REFERENCES deals (id) ON DELETE CASCADE,
    role TEXT NOT NULL,
    source TEXT NOT NULL,
    imagePath TEXT NOT NULL,
    cropRect TEXT,
    signedAt TEXT NOT NULL,
    signedDate TEXT NOT NULL,
    signedTerms TEXT NOT NULL,
    PRIMARY KEY (dealId, role)
  ) STRICT;

  CREATE TABLE sellerProfile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL,
    businessName TEXT NOT NULL,
    address1 TEXT NOT NULL,
    address2 TEXT NOT NULL,
    city TEXT NOT NULL,
    state TEXT NOT NULL,
    zip TEXT NOT NULL,
    phone TEXT NOT NULL,
    licenseNo TEXT NOT NULL,
    dealerNo TEXT NOT NULL
  ) STRICT;

  CREATE TABLE lastBackup (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    createdAt TEXT NOT NULL
  ) STRICT;
  `,
];
