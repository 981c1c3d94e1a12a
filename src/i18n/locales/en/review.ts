export const review = {
  title: 'Review fields',
  filledCount: (count: number) => (count === 1 ? '1 field filled' : `${count} fields filled`),
  comparePhoto: 'Compare with the title photo',
  vinMatches: (vehicleName: string) => `Matches a ${vehicleName}`,
  vinDisagrees: (vehicleName: string) =>
    `This VIN belongs to a ${vehicleName}. Check the VIN, year and make.`,
  vinPreStandard: 'Vehicles from before 1981 can have a shorter VIN, with no check digit.',
  bodyMissing:
    'The federal odometer disclosure asks for the body type. The PDF leaves a blank line for it.',
  unit: 'Unit',
  noBrand: 'None stated',
  brandNote: 'The buyer sees this before signing, and it is printed on the bill of sale.',
  warnings: {
    vinCheckDigit: {
      title: 'This VIN fails its check digit',
      message: 'One character is probably wrong. Compare it with the title or the dashboard plate.',
      fix: 'Fix VIN',
      confirm: 'Keep anyway',
    },
    vinRepaired: {
      title: 'Check this VIN',
      message:
        'One character was hard to read, so it was corrected. Compare the VIN with the title.',
      fix: 'Fix VIN',
      confirm: 'It matches',
    },
    odometerFromTitle: {
      title: "Is this today's mileage?",
      message: 'A title shows the reading from the last sale.',
      fix: "Enter today's",
      confirm: 'It still reads this',
    },
    odometerBelowTitle: {
      title: 'This is lower than on the title',
      message:
        'Correct the reading, or change the status below if the odometer rolled over or was replaced.',
      fix: 'Fix reading',
      confirm: 'It is correct',
    },
    exemptionNotByAge: {
      title: 'Is it a trailer, or rated over 16,000\u00a0lb?',
      message:
        'This vehicle is too new to be exempt by age. Otherwise federal law requires its mileage.',
      fix: "No, it isn't",
      confirm: 'Yes, it is',
    },
  },
  fillFromProfile: 'Fill from my profile',
  otherSeller: (profileName: string) =>
    `This isn't the name in your profile. Is ${profileName} the seller?`,
  replaceWithProfile: 'Replace with my profile',
  coOwnerTitle: 'The title names a second owner',
  coOwnerMessage: (name: string) =>
    `${name} may need to sign too, or the DMV can turn the sale away.`,
  addCoOwner: 'Add as seller',
  coOwnerAdded: (name: string) => `${name} is now the second seller`,
  dismissCoOwner: 'Not selling',
};
