import { FormSection } from '../components/form/FormSection';
import { FormStepScreen } from '../components/form/FormStepScreen';
import { PartyFields } from '../components/form/PartyFields';
import { ScanSummary } from '../components/form/ScanSummary';
import { AddSecondPartyButton, SecondPartySection } from '../components/form/SecondParty';
import {
  CoOwnerNotice,
  FillFromProfileButton,
  OtherSellerNotice,
} from '../components/form/SellerSuggestions';
import { VehicleSection } from '../components/form/VehicleSection';
import { useTranslations } from '../hooks/useTranslations';

export function ReviewScreen() {
  const t = useTranslations();
  return (
    <FormStepScreen step="review" title={t.review.title}>
      <ScanSummary />
      <CoOwnerNotice />
      <VehicleSection />
      <FormSection name="seller" title={t.deal.roles.seller} action={<FillFromProfileButton />}>
        <OtherSellerNotice />
        <PartyFields role="seller">
          <AddSecondPartyButton role="coSeller" />
        </PartyFields>
      </FormSection>
      <SecondPartySection role="coSeller" />
    </FormStepScreen>
  );
}
