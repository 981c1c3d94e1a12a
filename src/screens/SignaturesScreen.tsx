import { EditorScreen } from '../components/editor/EditorScreen';
import { SigningCard } from '../components/signing/SigningCard';
import { Button } from '../components/ui';
import { PARTY_ROLES } from '../domain/deal/types';
import { usePdfCreation } from '../hooks/editor/usePdfCreation';
import { useSigning } from '../hooks/editor/useSigning';
import { useTranslations } from '../hooks/useTranslations';

export function SignaturesScreen() {
  const t = useTranslations();
  const { deal, activeRole, openRole, signAction } = useSigning();
  const { missingRole, isCreatingPdf, createPdf } = usePdfCreation(openRole);
  return (
    <EditorScreen
      step="signatures"
      title={t.signing.title}
      footer={
        <Button
          label={t.signing.createPdf}
          isLoading={isCreatingPdf}
          isDisabled={signAction.isRunning}
          onPress={createPdf}
        />
      }
    >
      {PARTY_ROLES.map((role) => (
        <SigningCard
          key={role}
          deal={deal}
          role={role}
          isOpen={role === activeRole}
          isRequested={role === missingRole}
          isSaving={signAction.isRunning}
          onOpen={() => openRole(role)}
          onSign={(image) => signAction.start(role, image)}
        />
      ))}
    </EditorScreen>
  );
}
