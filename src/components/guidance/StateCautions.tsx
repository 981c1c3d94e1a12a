import { Divider } from 'react-native-paper';

import {
  isNotaryPageSuggested,
  listCautions,
  type Caution,
} from '../../domain/stateRules/cautions';
import type { StateCode } from '../../domain/usStates';
import { useTranslations } from '../../hooks/useTranslations';
import { Card, type IconName } from '../ui';
import { GuidanceItem } from './GuidanceItem';
import { GuidanceList } from './GuidanceList';
import { describeCaution } from './guidanceText';
import { NotaryPageSwitch } from './NotaryPageSwitch';

const CAUTION_ICONS: Record<Caution['kind'], IconName> = {
  titleNotarization: 'ribbon-outline',
  billOfSaleNotarization: 'create-outline',
  stateForm: 'document-text-outline',
  asIsLimit: 'shield-outline',
};

interface StateCautionsProps {
  saleState: StateCode | '';
  isDealer: boolean;
  hasNotaryPage: boolean;
  onNotaryPageChange: (hasNotaryPage: boolean) => void;
}

export function StateCautions({
  saleState,
  isDealer,
  hasNotaryPage,
  onNotaryPageChange,
}: StateCautionsProps) {
  const t = useTranslations();
  const cautions = listCautions(saleState, isDealer);

  return (
    <Card>
      {cautions.length > 0 && (
        <>
          <GuidanceList title={t.guidance.cautionsTitle} saleState={saleState}>
            {cautions.map((caution, index) => (
              <GuidanceItem
                key={index}
                icon={CAUTION_ICONS[caution.kind]}
                tone="warning"
                source={caution.source}
                {...describeCaution(caution, t)}
              />
            ))}
          </GuidanceList>
          <Divider bold />
        </>
      )}
      <NotaryPageSwitch
        value={hasNotaryPage}
        isSuggested={isNotaryPageSuggested(saleState)}
        onValueChange={onNotaryPageChange}
      />
    </Card>
  );
}
