import { useState } from 'react';

import { PdfStatusNotice } from '../components/deal/PdfStatusNotice';
import { NextSteps } from '../components/guidance/NextSteps';
import { PdfPages } from '../components/preview/PdfPages';
import {
  Button,
  Columns,
  HeaderButton,
  IconTile,
  LoadingView,
  MessageView,
  Notice,
  ScreenHeader,
  ScrollScreen,
} from '../components/ui';
import { formatVehicleName } from '../domain/deal/dealText';
import { findRoleToSign } from '../domain/deal/signingState';
import { navigateHome } from '../hooks/navigation';
import { useRouteDealId } from '../hooks/useDeal';
import { usePdfActions } from '../hooks/usePdfActions';
import { usePdfPreview } from '../hooks/usePdfPreview';
import { useTranslations } from '../hooks/useTranslations';

export function PdfPreviewScreen() {
  const t = useTranslations();
  const dealId = useRouteDealId();
  const { pdfQuery, editAction } = usePdfPreview(dealId);
  const { shareAction, printAction } = usePdfActions(dealId);
  const [isZoomed, setIsZoomed] = useState(false);

  const header = (
    <ScreenHeader
      title={t.preview.title}
      trailing={<HeaderButton label={t.common.done} onPress={navigateHome} />}
    />
  );

  if (!pdfQuery.data) {
    return (
      <ScrollScreen header={header}>
        {pdfQuery.isError ? (
          <MessageView
            graphic={<IconTile icon="document-text-outline" tone="error" size={72} />}
            title={t.preview.buildFailedTitle}
            message={t.errors.pdfFailed}
          >
            <Button label={t.common.retry} onPress={() => void pdfQuery.refetch()} />
          </MessageView>
        ) : (
          <LoadingView />
        )}
      </ScrollScreen>
    );
  }

  const { deal, pdfUri } = pdfQuery.data;
  const footer = (
    <>
      <Button
        label={t.preview.share}
        icon="share-outline"
        isLoading={shareAction.isRunning}
        onPress={shareAction.start}
      />
      <Columns minWidths={[68, 68]}>
        <Button
          label={t.preview.print}
          icon="print-outline"
          variant="tonal"
          isLoading={printAction.isRunning}
          onPress={printAction.start}
        />
        <Button
          label={t.common.edit}
          icon="create-outline"
          variant="tonal"
          onPress={editAction.start}
        />
      </Columns>
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer} isScrollEnabled={!isZoomed}>
      {findRoleToSign(deal) ? (
        <PdfStatusNotice deal={deal} />
      ) : (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={t.preview.savedTitle}
          message={t.preview.savedMessage}
        />
      )}
      <PdfPages
        uri={pdfUri}
        onZoomChange={setIsZoomed}
        accessibilityLabel={`${t.preview.title}, ${formatVehicleName(deal.vehicle)}`}
      />
      <NextSteps saleState={deal.saleState} saleDate={deal.saleDate} />
    </ScrollScreen>
  );
}
