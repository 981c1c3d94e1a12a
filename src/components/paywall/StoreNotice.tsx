import type { StoreNoticeId } from '../../hooks/billing/storeNotices';
import { useTranslations } from '../../hooks/useTranslations';
import type { Tone } from '../../theme/tones';
import { type IconName, Notice } from '../ui';

const APPEARANCES: Record<StoreNoticeId, { tone: Tone; icon: IconName }> = {
  unreachable: { tone: 'warning', icon: 'cloud-offline-outline' },
  timeout: { tone: 'warning', icon: 'time-outline' },
  expired: { tone: 'warning', icon: 'calendar-outline' },
  pending: { tone: 'info', icon: 'hourglass-outline' },
  purchaseCanceled: { tone: 'neutral', icon: 'information-circle-outline' },
  nothingToRestore: { tone: 'neutral', icon: 'information-circle-outline' },
  purchaseRefused: { tone: 'error', icon: 'card-outline' },
  restoreRefused: { tone: 'error', icon: 'alert-circle-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

export function StoreNotice({ noticeId }: { noticeId: StoreNoticeId }) {
  const t = useTranslations();
  return <Notice isAlert {...APPEARANCES[noticeId]} {...t.paywall.notices[noticeId]} />;
}
