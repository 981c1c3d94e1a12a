import { useTranslations } from '../../hooks/useTranslations';
import { Button, Dialog } from '../ui';

interface OutdatedSignatureDialogProps {
  isVisible: boolean;
  onSignAgain: () => void;
  onCreateAnyway: () => void;
}

export function OutdatedSignatureDialog({
  isVisible,
  onSignAgain,
  onCreateAnyway,
}: OutdatedSignatureDialogProps) {
  const t = useTranslations();
  return (
    <Dialog
      isVisible={isVisible}
      title={t.detail.changedTitle}
      message={t.signing.outdatedMessage}
      onDismiss={onSignAgain}
    >
      <Button label={t.signing.signAgain} onPress={onSignAgain} />
      <Button label={t.signing.createAnyway} variant="text" onPress={onCreateAnyway} />
    </Dialog>
  );
}
