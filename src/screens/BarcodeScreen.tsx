import { OpenSettingsButton } from '../components/OpenSettingsButton';
import { BarcodeViewfinder } from '../components/scan/BarcodeViewfinder';
import {
  Button,
  IconText,
  IconTile,
  LoadingView,
  MessageView,
  Notice,
  ScreenHeader,
  ScrollScreen,
} from '../components/ui';
import { useBarcodeScan } from '../hooks/editor/useBarcodeScan';
import { navigateBack } from '../hooks/navigation';
import { useTranslations } from '../hooks/useTranslations';

export function BarcodeScreen() {
  const t = useTranslations();
  const {
    barcodeKind,
    cameraStatus,
    hasSeenOtherBarcode,
    startCamera,
    handleScan,
    handleCameraError,
  } = useBarcodeScan();
  const cameraGraphic = <IconTile icon="camera-outline" tone="warning" size={72} />;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t.barcode.titles[barcodeKind]} />}
      footer={<Button label={t.barcode.typeInstead} variant="tonal" onPress={navigateBack} />}
    >
      {cameraStatus === 'starting' && <LoadingView />}
      {cameraStatus === 'denied' && (
        <MessageView
          graphic={cameraGraphic}
          title={t.scan.cameraDeniedTitle}
          message={t.barcode.deniedMessage}
        >
          <OpenSettingsButton />
          <Button label={t.common.retry} variant="text" onPress={startCamera} />
        </MessageView>
      )}
      {cameraStatus === 'failed' && (
        <MessageView
          graphic={cameraGraphic}
          title={t.barcode.cameraFailedTitle}
          message={t.barcode.cameraFailedMessage}
        >
          <Button label={t.common.retry} onPress={startCamera} />
        </MessageView>
      )}
      {cameraStatus === 'ready' && (
        <>
          <BarcodeViewfinder
            barcodeKind={barcodeKind}
            onScan={handleScan}
            onError={handleCameraError}
          />
          {hasSeenOtherBarcode && (
            <Notice
              tone="warning"
              icon="alert-circle"
              isAlert
              message={t.barcode.unrecognized[barcodeKind]}
            />
          )}
          <IconText icon="barcode-outline" text={t.barcode.instructions[barcodeKind]} />
          {barcodeKind === 'license' && (
            <IconText icon="lock-closed-outline" text={t.barcode.licensePrivacy} />
          )}
        </>
      )}
    </ScrollScreen>
  );
}
