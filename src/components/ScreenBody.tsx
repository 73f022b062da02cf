import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { createStyles } from '@/theme';

import { getColumnStyle } from './Screen';
import { getWebProps } from './webProps';

export interface ScreenListProps extends Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'keyboardShouldPersistTaps'
> {
  ListHeaderComponent: ReactElement | null;
}

export interface ScreenBodyProps {
  children?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** Renders a FlatList or SectionList in place of the ScrollView; `children` become its header. */
  renderList?: (listProps: ScreenListProps) => ReactNode;
}

/** The scrolling part of TabScreen and InnerScreen. */
export function ScreenBody({ children, scrollRef, renderList }: ScreenBodyProps) {
  const styles = useStyles();
  const scrollProps = {
    style: styles.scroller,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    // Lets the keyboard scroll a page that has no control in it.
    ...getWebProps({ tabIndex: 0 }),
  } as const;

  if (renderList) {
    return renderList({
      ...scrollProps,
      contentContainerStyle: [styles.column, styles.scrollContent],
      ListHeaderComponent: children ? (
        <View style={[styles.stack, styles.listHeader]}>{children}</View>
      ) : null,
    });
  }
  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[styles.column, styles.scrollContent, styles.stack]}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((theme) => ({
  column: { ...getColumnStyle(theme), paddingTop: theme.spacing.xs },
  stack: { gap: theme.spacing.md },
  scroller: { flex: 1, outlineOffset: -theme.sizes.border, outlineColor: theme.colors.primary },
  scrollContent: { flexGrow: 1, paddingBottom: theme.spacing.xl },
  listHeader: { paddingBottom: theme.spacing.sm },
}));
