export const settings = {
  title: 'Settings',
  version: (version: string) => `Signover ${version}`,
  profile: 'Seller profile',
  profileEmpty: 'Enter your details once, reuse them in a tap',
  profileDealer: (dealerNo: string) => `Dealer ${dealerNo}`,
  profileIntro: 'On each deal, one tap fills in the seller from this profile.',
  profileBusiness: 'Business',
  profileBusinessHint:
    'Both are printed on the bill of sale. A dealer number adds the FTC Buyers Guide sentence.',
  profileInvalid: 'Fix the field marked below, then save.',
  proActive: 'Unlimited bills of sale',
  restorePurchases: 'Restore purchases',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'System', en: 'English', es: 'Español' },
  languageNote: 'The bill of sale is always in English.',
  legal: 'Privacy, terms and licenses',
  deleteAll: 'Delete all data',
  deleteAllTitle: "This can't be undone",
  deleteAllMessage:
    'Every deal, photo, signature and PDF is erased from this phone, with your seller profile and any export or backup that the app still holds.',
  deleteAllKept:
    'Your subscription and the count of free PDFs stay as they are. So do copies that you have already shared.',
  deleteAllPrompt: (word: string) => `Type ${word} to confirm`,
  deleteAllConfirm: 'Delete everything',
  deleteAllDone: 'All data deleted',
};
