import { ActivityIndicator } from 'react-native';

import { Row, type RowProps } from '@/components/Row';
import { useAsyncAction } from '@/state/useAsyncAction';
import { useTheme } from '@/theme';

interface ActionRowProps extends Pick<RowProps, 'icon' | 'title' | 'subtitle'> {
  action: () => Promise<unknown>;
  onError?: (error: unknown) => void;
}

/** A row that runs `action` and shows a spinner until it settles. */
export function ActionRow({ action, onError, ...rowProps }: ActionRowProps) {
  const { colors } = useTheme();
  const { run, isPending } = useAsyncAction(action, onError);
  return (
    <Row
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-busy={isPending}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
      onPress={() => run()}
      {...rowProps}
    />
  );
}
