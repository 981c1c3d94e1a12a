import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NO_FILTER } from '../../domain/deal/dealList';
import { useDealHistory } from '../../hooks/useDealHistory';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDate } from '../../i18n/formatDate';
import { radius, spacing } from '../../theme/spacing';
import { Button, FilterChips, IconTile, MessageView, QueryFallback, Text } from '../ui';
import { DealRow } from './DealRow';
import { SearchField } from './SearchField';
import { TotalBar } from './TotalBar';

const NEW_DEAL_BUTTON_CLEARANCE = 96;

export function DealHistory({
  saleYears,
  onNewDeal,
}: {
  saleYears: number[];
  onNewDeal: () => void;
}) {
  const t = useTranslations();
  const { bottom } = useSafeAreaInsets();
  const history = useDealHistory(saleYears);
  const { filter, totals, pagesQuery, updateFilter } = history;

  const header = (
    <View style={styles.header}>
      <SearchField
        query={filter.searchQuery}
        onChange={(searchQuery) => updateFilter({ searchQuery })}
      />
      <FilterChips
        accessibilityLabel={t.home.yearFilter}
        value={filter.saleYear}
        options={[
          { value: null, label: t.home.allYears },
          ...saleYears.map((year) => ({ value: year, label: String(year) })),
        ]}
        onChange={(saleYear) => updateFilter({ saleYear })}
      />
      {totals && totals.dealCount > 0 && <TotalBar filter={filter} totals={totals} />}
    </View>
  );

  const noMatchView = (
    <View style={styles.noMatch}>
      <MessageView
        graphic={<IconTile icon="search-outline" size={64} />}
        title={t.home.noMatchTitle}
        message={t.home.noMatchMessage}
      >
        <Button
          label={t.home.showAllDeals}
          variant="tonal"
          onPress={() => updateFilter(NO_FILTER)}
        />
      </MessageView>
    </View>
  );

  return (
    <>
      <SectionList
        testID="deal-list"
        sections={history.monthGroups.map(({ month, deals }) => ({ key: month, data: deals }))}
        keyExtractor={(deal) => deal.id}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="detailStrong" color="onSurfaceVariant" style={styles.month}>
            {formatDate(
              t,
              `${section.key}-01`,
              filter.saleYear === null ? 'monthAndYear' : 'month',
            )}
          </Text>
        )}
        renderItem={({ item, index, section }) => (
          <DealRow deal={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={pagesQuery.data ? noMatchView : <QueryFallback query={pagesQuery} />}
        onEndReached={history.loadNextPage}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + NEW_DEAL_BUTTON_CLEARANCE },
        ]}
      />
      {history.monthGroups.length > 0 && (
        <Button
          label={t.home.newDeal}
          icon="add"
          onPress={onNewDeal}
          style={[styles.newDealButton, { bottom: bottom + spacing.lg }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  month: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  noMatch: { paddingTop: spacing.xl },
  newDealButton: {
    position: 'absolute',
    right: spacing.lg,
    minHeight: 56,
    paddingHorizontal: 22,
    borderRadius: radius.full,
    boxShadow: '0 6px 16px rgba(30, 27, 120, 0.35)',
  },
});
