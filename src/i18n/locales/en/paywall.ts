export const paywall = {
  title: 'Signover Pro',
  freePdfsLeft: (count: number, limit: number) => `${count} of ${limit} free PDFs left`,
  dealSaved: 'Your deal is saved, even if you close this.',
  benefits: {
    unlimited: 'Unlimited bills of sale',
    offline: 'Keeps working without a signal',
    sharing: 'Past PDFs stay free to share, Pro or not',
  },
  plansLabel: 'Plans',
  plans: {
    yearly: {
      name: 'Yearly',
      price: (priceText: string) => `${priceText} / year`,
      subscribe: (priceText: string) => `Subscribe for ${priceText} a year`,
    },
    monthly: {
      name: 'Monthly',
      price: (priceText: string) => `${priceText} / month`,
      subscribe: (priceText: string) => `Subscribe for ${priceText} a month`,
    },
  },
  savings: (percent: number) => `Save ${percent}%`,
  loadingPrices: 'Getting prices from the store…',
  subscribe: 'Subscribe',
  purchasing: 'Waiting for the store…',
  retry: 'Retry',
  restore: 'Restore purchases',
  restored: 'Signover Pro is restored',
  renewalTerms: 'Auto-renews until you cancel in your store account.',
  terms: 'Terms',
  privacy: 'Privacy',
  proActive: 'Your subscription is active',
  manageHint:
    'Change or cancel your plan in your store account. Your deals and PDFs stay on this phone either way.',
  manage: 'Manage subscription',
  manageFailed: "Couldn't open your store account. Open it from the store app.",
  done: 'Done',
  notices: {
    unreachable: {
      title: "Couldn't reach the store",
      message: 'Subscribing and restoring need a signal. Check your connection and try again.',
    },
    timeout: {
      title: 'The store is taking too long',
      message: 'If it still goes through, Pro turns on by itself. Otherwise, try again.',
    },
    purchaseRefused: {
      title: "The purchase didn't go through",
      message: 'Check the payment method in your store account and try again.',
    },
    purchaseCanceled: { title: 'Purchase canceled', message: "You haven't been charged." },
    pending: {
      title: 'Waiting for approval',
      message: 'Pro turns on by itself once the payment is approved. You can close this screen.',
    },
    expired: {
      title: 'That subscription has expired',
      message: 'Subscribe again to get Pro back.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active Signover Pro subscription.',
    },
    restoreRefused: {
      title: "Couldn't restore purchases",
      message: "Check that you're signed in to your store account and try again.",
    },
    failed: {
      title: "Couldn't turn on Pro",
      message: "If you've paid, tap Restore purchases. You won't be charged twice.",
    },
  },
  freeLimit: {
    title: 'No free PDFs left',
    message:
      'You can fill in and sign this deal, but its PDF needs Pro. Subscribe while you have a signal.',
    action: 'See Pro plans',
  },
};
