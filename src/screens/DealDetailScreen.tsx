import { router } from 'expo-router';

import { NotFoundScreen } from './NotFoundScreen';
import { PendingScreen } from './PendingScreen';
import { PdfStatusNotice } from '../components/deal/PdfStatusNotice';
import { PhotoLink } from '../components/deal/PhotoLink';
import { DealHeadline } from '../components/detail/DealHeadline';
import { DealMenu } from '../components/detail/DealMenu';
import { PartyCard, SaleCard, VehicleCard } from '../components/detail/SectionCards';
import { CostsCard } from '../components/records/CostsCard';
import { Button, Columns, ScreenHeader, ScrollScreen } from '../components/ui';
import { PHOTO_KINDS } from '../domain/deal/dealFiles';
import { findRoleToSign, findUnsignedRole } from '../domain/deal/signingState';
import { getEditorPath, getResumePath } from '../hooks/navigation';
import { useDeal, useRouteDealId } from '../hooks/useDeal';
import { usePdfActions } from '../hooks/usePdfActions';
import { useTranslations } from '../hooks/useTranslations';

export function DealDetailScreen() {
  const t = useTranslations();
  const dealId = useRouteDealId();
  const dealQuery = useDeal(dealId);
  const { shareAction, printAction } = usePdfActions(dealId);
  const deal = dealQuery.data;
  if (deal === undefined) return <PendingScreen title={t.detail.title} query={dealQuery} />;
  if (deal === null) return <NotFoundScreen />;

  const isCompleted = deal.status === 'completed';
  const footer = isCompleted ? (
    <Button
      label={deal.pdfOutdated ? t.detail.updateAndShare : t.detail.sharePdf}
      icon="share-outline"
      isLoading={shareAction.isRunning}
      onPress={shareAction.start}
    />
  ) : (
    <Button label={t.detail.continue} onPress={() => router.navigate(getResumePath(deal))} />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t.detail.title} trailing={<DealMenu dealId={dealId} />} />}
      footer={footer}
    >
      <DealHeadline deal={deal} />
      {isCompleted && (
        <>
          <PdfStatusNotice deal={deal}>
            {findRoleToSign(deal) && (
              <Button
                label={findUnsignedRole(deal) ? t.signing.signNow : t.signing.signAgain}
                variant="warning"
                isCompact
                onPress={() => router.navigate(getEditorPath(dealId, 'signatures'))}
              />
            )}
          </PdfStatusNotice>
          <Columns>
            <Button
              label={t.detail.viewPdf}
              icon="document-text-outline"
              variant="tonal"
              isCompact
              onPress={() => router.navigate(`/deals/${dealId}/pdf`)}
            />
            <Button
              label={t.preview.print}
              icon="print-outline"
              variant="tonal"
              isCompact
              isLoading={printAction.isRunning}
              onPress={printAction.start}
            />
          </Columns>
        </>
      )}
      <VehicleCard deal={deal} />
      <SaleCard deal={deal} />
      <PartyCard deal={deal} role="buyer" />
      <PartyCard deal={deal} role="coBuyer" />
      <PartyCard deal={deal} role="seller" />
      <PartyCard deal={deal} role="coSeller" />
      {PHOTO_KINDS.map((photoKind) => (
        <PhotoLink
          key={photoKind}
          deal={deal}
          photoKind={photoKind}
          title={t.scan.photoNames[photoKind]}
          subtitle={t.detail.openPhoto}
        />
      ))}
      <CostsCard deal={deal} />
    </ScrollScreen>
  );
}
