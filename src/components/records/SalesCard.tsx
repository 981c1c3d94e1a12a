import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { MonthStepper } from './MonthStepper';
import { SalesChart } from './SalesChart';
import { formatShortPrice } from '../../domain/money';
import { findPeakMonthIndex, type TaxReport } from '../../domain/report/taxReport';
import { useTranslations } from '../../hooks/useTranslations';
import { Card, Text } from '../ui';

export function SalesCard({ report: { dealCount, sales, months } }: { report: TaxReport }) {
  const t = useTranslations();
  const [selectedIndex, setSelectedIndex] = useState(() => findPeakMonthIndex(months));
  return (
    <Card>
      <View accessible>
        <Text variant="detail" color="onSurfaceVariant">
          {t.report.salesFrom(dealCount)}
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatShortPrice(sales)}
        </Text>
      </View>
      <SalesChart months={months} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <Divider bold />
      <MonthStepper months={months} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
    </Card>
  );
}
