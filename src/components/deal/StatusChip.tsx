import type { DealStatus } from '../../domain/deal/types';
import { useTranslations } from '../../hooks/useTranslations';
import type { Tone } from '../../theme/tones';
import { Tag } from '../ui';

const STATUS_TONES: Record<DealStatus, Tone> = {
  draft: 'neutral',
  signed: 'info',
  completed: 'success',
};

export function StatusChip({ status }: { status: DealStatus }) {
  const t = useTranslations();
  return <Tag label={t.deal.statuses[status]} tone={STATUS_TONES[status]} />;
}
