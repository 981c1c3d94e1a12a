import { EditorScreen } from '../components/editor/EditorScreen';
import { CameraDeniedNotice } from '../components/scan/CameraDeniedNotice';
import { ScanPanel } from '../components/scan/ScanPanel';
import { ScanTips } from '../components/scan/ScanTips';
import { Button, Notice } from '../components/ui';
import { useTitleScan } from '../hooks/editor/useTitleScan';
import { useTranslations } from '../hooks/useTranslations';

export function ScanScreen() {
  const t = useTranslations();
  const { attempt, isCameraDenied, scanAction, skipAction } = useTitleScan();
  const failure = attempt && attempt.status !== 'reading' ? attempt.status : null;
  const isBusy = scanAction.isRunning;

  const footer = (
    <>
      <Button
        label={t.scan.takePhoto}
        icon="camera-outline"
        isDisabled={isBusy}
        onPress={() => scanAction.start('camera')}
      />
      <Button
        label={t.scan.choosePhoto}
        icon="images-outline"
        variant="tonal"
        isDisabled={isBusy}
        onPress={() => scanAction.start('library')}
      />
      <Button
        label={failure ? t.scan.typeFields : t.scan.skipScan}
        variant="text"
        isCompact
        isDisabled={isBusy}
        onPress={skipAction.start}
      />
    </>
  );

  return (
    <EditorScreen step="scan" title={t.scan.title} footer={footer}>
      {isCameraDenied && <CameraDeniedNotice />}
      {failure && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={t.scan[failure]}
          message={t.scan.retryOrType}
        />
      )}
      <ScanPanel attempt={attempt} />
      <ScanTips />
    </EditorScreen>
  );
}
