import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_SEARCH_QUERY_LENGTH } from '../../domain/deal/dealList';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { radius, spacing } from '../../theme/spacing';
import { fontFamilies } from '../../theme/typography';
import { Icon, IconButton } from '../ui';

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}) {
  const t = useTranslations();
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="search-outline" color="hint" />
      <TextInput
        role="searchbox"
        aria-label={t.home.search}
        placeholder={t.home.search}
        placeholderTextColor={colors.hint}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="hint"
          accessibilityLabel={t.home.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
