import { useTranslations } from '../../hooks/useTranslations';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { Notice } from '../ui';

export function CameraDeniedNotice() {
  const t = useTranslations();
  return (
    <Notice
      tone="warning"
      icon="camera-outline"
      isAlert
      title={t.scan.cameraDeniedTitle}
      message={t.scan.cameraDeniedMessage}
    >
      <OpenSettingsButton variant="warning" isCompact />
    </Notice>
  );
}
