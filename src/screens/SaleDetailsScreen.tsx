import { FormSection } from '../components/form/FormSection';
import { FormStepScreen } from '../components/form/FormStepScreen';
import { PartyFields } from '../components/form/PartyFields';
import { PrintedTerms } from '../components/form/PrintedTerms';
import { SaleSection } from '../components/form/SaleSection';
import { ScanBarcodeButton } from '../components/form/ScanBarcodeButton';
import { AddSecondPartyButton, SecondPartySection } from '../components/form/SecondParty';
import { useTranslations } from '../hooks/useTranslations';

export function SaleDetailsScreen() {
  const t = useTranslations();
  return (
    <FormStepScreen step="sale" title={t.sale.title}>
      <FormSection
        name="buyer"
        title={t.deal.roles.buyer}
        action={<ScanBarcodeButton role="buyer" />}
      >
        <PartyFields role="buyer">
          <AddSecondPartyButton role="coBuyer" />
        </PartyFields>
      </FormSection>
      <SecondPartySection role="coBuyer" />
      <SaleSection />
      <PrintedTerms />
    </FormStepScreen>
  );
}
