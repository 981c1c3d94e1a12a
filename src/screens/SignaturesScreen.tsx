import { EditorScreen } from '../components/editor/EditorScreen';
import { OutdatedSignatureDialog } from '../components/signing/OutdatedSignatureDialog';
import { SigningCard } from '../components/signing/SigningCard';
import { Button } from '../components/ui';
import { PARTY_ROLES } from '../domain/deal/types';
import { usePdfCreation } from '../hooks/editor/usePdfCreation';
import { usePdfReadiness } from '../hooks/editor/usePdfReadiness';
import { useSigning } from '../hooks/editor/useSigning';
import { useTranslations } from '../hooks/useTranslations';

export function SignaturesScreen() {
  const t = useTranslations();
  const { deal, activeRole, openRole, signAction } = useSigning();
  const { isCreatingPdf, createPdf } = usePdfCreation();
  const readiness = usePdfReadiness(createPdf, openRole);
  return (
    <EditorScreen
      step="signatures"
      title={t.signing.title}
      footer={
        <Button
          label={t.signing.createPdf}
          isLoading={isCreatingPdf}
          isDisabled={signAction.isRunning}
          onPress={readiness.requestPdf}
        />
      }
    >
      {PARTY_ROLES.map((role) => (
        <SigningCard
          key={role}
          deal={deal}
          role={role}
          isOpen={role === activeRole}
          isRequested={role === readiness.missingRole}
          isSaving={signAction.isRunning}
          onOpen={() => openRole(role)}
          onSign={(image) => signAction.start(role, image)}
        />
      ))}
      <OutdatedSignatureDialog
        isVisible={readiness.isConfirming}
        onSignAgain={readiness.cancelPdf}
        onCreateAnyway={readiness.confirmPdf}
      />
    </EditorScreen>
  );
}
