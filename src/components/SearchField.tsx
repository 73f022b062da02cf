import { useRef } from 'react';
import { View, type TextInput } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, useIsNarrow } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

/** In points at 100% text. A narrower window gets a one-word placeholder. */
const FULL_PLACEHOLDER_MIN_WIDTH = 320;

export interface SearchFieldProps extends Omit<InputProps, 'style' | 'ref'> {
  /** The placeholder, and the name that screen readers speak. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const isNarrow = useIsNarrow(FULL_PLACEHOLDER_MIN_WIDTH);
  const hasQuery = inputProps.value !== '';

  function clearQuery() {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <Input
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={isNarrow ? t('kit.search') : label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, hasQuery && styles.clearableInput]}
        {...inputProps}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" tone="quiet" />
      </View>
      {hasQuery && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('kit.clearSearch')}
          onPress={clearQuery}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  field: { justifyContent: 'center' },
  input: { paddingStart: spacing.xxxl, borderRadius: radii.pill },
  clearableInput: { paddingEnd: spacing.xxxl },
  searchIcon: { position: 'absolute', start: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', end: spacing.xxs },
}));
