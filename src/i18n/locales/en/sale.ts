export const sale = {
  title: 'Sale details',
  giftWarning: 'A price of $0 prints as "Gift / $0". Your state may ask for a gift form.',
  notesPlaceholder: 'Keys, records, liens or anything else agreed',
  notesHint: (length: number, maxLength: number) =>
    `${length} of ${maxLength} characters. A promise written here can override "as is".`,
  asIsTitle: 'Sold as is',
  transferTitle: 'Transfer',
  odometerTitle: 'Odometer disclosure',
  buyersGuideTitle: 'Buyers Guide',
  printedTermsNote: 'The bill of sale prints these terms, in English.',
};
