import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { ScreenFrame, type RefreshProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ListScreenProps<Item> extends ScreenHeaderProps, RefreshProps {
  items: readonly Item[];
  /** Defaults to the index, which suits a list that only grows at its end. */
  getKey?: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Shown between the title and the items. */
  header?: ReactNode;
  footer?: ReactElement;
  /** Shown instead of the items when there are none: a skeleton, an empty or an error state. */
  placeholder: ReactElement;
  initialItemCount?: number;
  onEndReached?: () => void;
}

/** A screen that mounts only the items near the viewport. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  placeholder,
  initialItemCount = 8,
  onEndReached,
  onRefresh,
  isRefreshing,
  ...headerProps
}: ListScreenProps<Item>) {
  return (
    <ScreenFrame
      title={headerProps.title}
      onBack={headerProps.onBack}
      onRefresh={onRefresh}
      isRefreshing={isRefreshing}
      renderScrollView={(scrollProps) => (
        <FlatList
          {...scrollProps}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <View style={styles.group}>{renderItem(item, index)}</View>
          )}
          initialNumToRender={initialItemCount}
          windowSize={5}
          onEndReached={onEndReached}
          ListHeaderComponent={
            <View style={styles.group}>
              <ScreenHeader {...headerProps} />
              {header}
            </View>
          }
          ListEmptyComponent={placeholder}
          ListFooterComponent={items.length > 0 ? footer : undefined}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, paddingBottom: spacing.md },
});
