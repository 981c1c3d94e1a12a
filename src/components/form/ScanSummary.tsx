import { useDealEditor } from '../../contexts/DealEditorContext';
import { countAutofilledFields } from '../../domain/form/scanEdits';
import { useTranslations } from '../../hooks/useTranslations';
import { PhotoLink } from '../deal/PhotoLink';

export function ScanSummary() {
  const t = useTranslations();
  const deal = useDealEditor((state) => state.deal);
  const filledCount = useDealEditor((state) => countAutofilledFields(state.form));
  const title = filledCount > 0 ? t.review.filledCount(filledCount) : t.scan.photoNames.title;
  return <PhotoLink deal={deal} photoKind="title" title={title} subtitle={t.review.comparePhoto} />;
}
