import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useIsCompact } from '../../hooks/useIsCompact';
import { RADII, SIZES, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const DEBOUNCE_MS = 150;

interface Props {
  label: string;
  /** Called after a pause in typing. */
  onSearch: (query: string) => void;
}

export function SearchField({ label, onSearch }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, accents } = useTheme();
  const isCompact = useIsCompact();
  const [query, setQuery] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);
  const borderColor = isFocused ? accents.blue.text : colors.border;

  function handleChange(text: string): void {
    setQuery(text);
    scheduleSearch(text);
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor }]}>
      <Icon name="search-outline" tone="secondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={isCompact ? t('search.shortPlaceholder') : label}
        value={query}
        onChangeText={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('search.clear')}
          isPlain
          onPress={() => handleChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.touchTarget },
});
