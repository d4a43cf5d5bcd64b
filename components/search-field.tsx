import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { AppTextInput } from './app-text-input';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { createStylesHook } from './theme';

type SearchFieldProps = { label: string; query: string; onChange: (query: string) => void };

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="textSubtle" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        variant="bodyText"
        value={query}
        onChangeText={onChange}
        autoCapitalize="words"
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label="Clear search"
          name="close-circle"
          color="textSubtle"
          size="medium"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.insetBackground,
  },
  input: { flex: 1, paddingHorizontal: SPACING.sm },
}));
