import { PendingScreen } from './PendingScreen';
import { ProfitCard } from '../components/records/ProfitCard';
import { ProgressDialog } from '../components/records/ProgressDialog';
import { SalesCard } from '../components/records/SalesCard';
import { UncostedDealsLink } from '../components/records/UncostedDealsLink';
import {
  Button,
  FilterChips,
  IconTile,
  MessageView,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '../components/ui';
import { navigateHome } from '../hooks/navigation';
import { useTaxReport } from '../hooks/records/useTaxReport';
import { useTranslations } from '../hooks/useTranslations';

export function TaxReportScreen() {
  const t = useTranslations();
  const { query, years, report, selectYear, exportAction, task } = useTaxReport();
  const header = <ScreenHeader title={t.report.title} />;

  if (!query.data) return <PendingScreen title={t.report.title} query={query} />;
  if (!report) {
    return (
      <ScrollScreen
        header={header}
        footer={<Button label={t.errors.goToDeals} onPress={navigateHome} />}
      >
        <MessageView
          graphic={<IconTile icon="bar-chart-outline" size={72} />}
          title={t.report.emptyTitle}
          message={t.report.emptyMessage}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={t.report.exportYear(report.year)}
          icon="share-outline"
          isLoading={exportAction.isRunning}
          onPress={() => exportAction.start(report.year)}
        />
      }
    >
      <FilterChips
        accessibilityLabel={t.report.year}
        value={report.year}
        options={years.map((year) => ({ value: year, label: String(year) }))}
        onChange={selectYear}
      />
      <SalesCard key={report.year} report={report} />
      <ProfitCard report={report} />
      <UncostedDealsLink report={report} />
      <Text variant="caption" color="hint" align="center">
        {t.report.disclaimer}
      </Text>
      <ProgressDialog title={t.report.exportingYear(report.year)} task={task} />
    </ScrollScreen>
  );
}
