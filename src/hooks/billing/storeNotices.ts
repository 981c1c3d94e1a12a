import type { Translations } from '../../i18n';
import type { StoreOutcome } from '../../services/billing/storeRequest';

export type StoreNoticeId = keyof Translations['paywall']['notices'];

export const PURCHASE_NOTICE_IDS: Record<StoreOutcome, StoreNoticeId | null> = {
  pro: null,
  notPro: 'expired',
  unreachable: 'unreachable',
  refused: 'purchaseRefused',
  canceled: 'purchaseCanceled',
  pending: 'pending',
  timeout: 'timeout',
  failed: 'failed',
};

export const RESTORE_NOTICE_IDS: Record<StoreOutcome, StoreNoticeId | null> = {
  ...PURCHASE_NOTICE_IDS,
  notPro: 'nothingToRestore',
  refused: 'restoreRefused',
  canceled: null,
};
