export const guidance = {
  cautionsTitle: 'Before you sign',
  nextStepsTitle: 'Next steps',
  confirmWithDmv: 'Rules change. Confirm with your DMV.',
  officialSource: (name: string) => `Official source: ${name}`,
  unofficialSource: (name: string) => `Unofficial source: ${name}`,
  openSourceFailed: "Couldn't open the link",
  notaryPage: {
    label: 'Add a notary page',
    description: 'To sign in ink in front of a notary.',
    suggested: 'Suggested',
  },
  titleNotarization: {
    title: 'The title may need a notary',
    rules: {
      required: 'Wait to sign the title until you are in front of a notary.',
      everySeller: 'Every seller signs the title in front of a notary.',
      notarizedOrVerified: 'Your signature on the title must be notarized or verified.',
      notaryOrDeputyClerk: 'Sign the title in front of a notary or a deputy clerk.',
      olderTitles:
        'An older title with a notary space needs a notary, unless form DR 2445 is attached.',
      buyerApplication: "The buyer's title application needs a notary or a licensing agent.",
    },
  },
  billOfSaleNotarization: {
    title: 'The bill of sale may need a notary',
    rules: {
      countyFormOrOutOfStatePurchase:
        'This applies to some county forms and to vehicles bought out of state.',
      dependsOnCounty: 'It depends on the county.',
      electronicTitle: 'This applies to form 718, for an electronic title.',
      formHasNotaryOrCountySection:
        "The state's form has a section for a notary or a county official.",
      formHasNotarySection: "The state's form has a notary section.",
      importedVehicle: 'This applies to imported vehicles.',
      incompleteAssignment:
        'This applies when the title assignment lacks the date, price or signatures.',
      lienOrNoTitle:
        'This applies when a lienholder holds the title, or the vehicle comes from a place that issues no titles.',
      noTitleFromOriginState:
        'This applies when the vehicle comes from a state that issued no title.',
      priceBelowHalfValue: 'This applies when the price is below 50% of the NADA Clean Loan value.',
      rebuiltPartsOrOnRequest:
        'This applies to major parts of a rebuilt vehicle, or when the Department of Revenue asks.',
      specialCases: 'This applies in special cases, such as a bonded title.',
      titleNotReleased:
        'This applies in Honolulu when the recorded owner has not released the title.',
      untitledVehicle: 'This applies to vehicles without a title.',
    },
  },
  stateForm: {
    title: 'This state has its own form',
    numberedTitle: (formNumber: string) => `State form ${formNumber}`,
    scopes: {
      general: "The DMV may ask for the state's own bill of sale as well as this one.",
      untitledVehicles: 'The state has its own bill of sale for vehicles without a title.',
      electronicTitles: 'The state has its own bill of sale for electronic titles.',
      sample: 'The state publishes a sample bill of sale. Compare it with this one.',
    },
  },
  asIsLimits: {
    disclaimerRestricted: {
      title: 'As-is sales are limited',
      detail: 'A consumer may keep warranty rights despite the as-is clause.',
    },
    usedCarLemonLaw: {
      title: 'Used-car lemon law',
      detail: 'A dealer may owe the buyer a warranty despite the as-is clause.',
    },
    unconfirmed: {
      title: 'As-is sales may be limited',
      detail: 'A dealer may owe the buyer a warranty here. This is unconfirmed.',
    },
    unconfirmedBuyHerePayHere: {
      title: 'As-is sales may be limited',
      detail: 'A buy-here-pay-here dealer may owe the buyer a warranty. This is unconfirmed.',
    },
  },
  signTitle: {
    title: 'Sign the title over',
    detail: 'Fill in the assignment on the title, with the mileage, and give it to the buyer.',
  },
  plates: {
    sellerRemoves: {
      title: 'Remove your plates',
      detail: 'Take them off before the buyer drives away.',
    },
    sellerMayRemove: {
      title: 'Decide about your plates',
      detail: 'You may take them off before the buyer drives away.',
    },
  },
  reportSale: {
    titleWithDueDate: (dueDate: string) => `Report the sale by ${dueDate}`,
    titles: {
      immediate: 'Report the sale right away',
      unknown: 'Report the sale',
      voluntary: 'Report the sale',
    },
    generalDetail: 'Ask your DMV how to report the sale, and by when.',
    detailWithDayCount: (notice: string, dayCount: number) =>
      `File ${notice} within ${dayCount} days of the sale.`,
    details: {
      immediate: (notice: string) => `File ${notice} immediately.`,
      unknown: (notice: string) => `File ${notice}. Ask your DMV for the deadline.`,
      voluntary: (notice: string) => `You can file ${notice} to put the sale on record.`,
    },
    noticeWithFormNumber: (notice: string, formNumber: string) => `${notice} (form ${formNumber})`,
    notices: {
      noticeOfSale: 'the Notice of Sale',
      noticeOfTransfer: 'the Notice of Transfer',
      noticeOfVehicleSold: 'the Notice of Vehicle Sold',
      noticeOfVehicleTransfer: 'the Notice of Vehicle Transfer',
      notificationOfSale: 'the Notification of Sale',
      releaseOfLiability: 'the Release of Liability',
      reportOfSale: 'the Report of Sale',
      resaleNotification: 'the Vehicle Resale Notification',
      sellerReportOfSale: "the Seller's Report of Sale",
      soldNotice: 'the Sold Notice',
      transferAndReleaseOfLiability: 'the Notice of Transfer and Release of Liability',
      transferNotification: 'the Vehicle Transfer Notification',
      writtenNotice: 'a written notice',
      unnamed: 'a notice of the sale',
    },
  },
  checkTransfer: {
    title: 'Check on the transfer',
    detail: (dayCount: number) =>
      `If the buyer has not transferred the title after ${dayCount} days, you can report it.`,
  },
  keepCopy: {
    title: 'Keep a copy',
    detail: 'Save this PDF somewhere besides this phone, with a photo of the signed title.',
    retention: (monthCount: number) => `Keep a record of the sale for ${monthCount} months.`,
  },
};
