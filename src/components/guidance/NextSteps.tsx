import { listNextSteps, type NextStep } from '../../domain/stateRules/nextSteps';
import type { StateCode } from '../../domain/usStates';
import { useTranslations } from '../../hooks/useTranslations';
import { Card, type IconName } from '../ui';
import { GuidanceItem } from './GuidanceItem';
import { GuidanceList } from './GuidanceList';
import { describeNextStep } from './guidanceText';

const STEP_ICONS: Record<NextStep['kind'], IconName> = {
  signTitle: 'create-outline',
  removePlates: 'car-outline',
  reportSale: 'calendar-outline',
  checkTransfer: 'swap-horizontal-outline',
  keepCopy: 'copy-outline',
};

interface NextStepsProps {
  saleState: StateCode | '';
  saleDate: string;
}

export function NextSteps({ saleState, saleDate }: NextStepsProps) {
  const t = useTranslations();
  return (
    <Card>
      <GuidanceList title={t.guidance.nextStepsTitle} saleState={saleState}>
        {listNextSteps(saleState).map((step) => (
          <GuidanceItem
            key={step.kind}
            icon={STEP_ICONS[step.kind]}
            tone="info"
            source={step.fact?.source}
            {...describeNextStep(step, saleDate, t)}
          />
        ))}
      </GuidanceList>
    </Card>
  );
}
