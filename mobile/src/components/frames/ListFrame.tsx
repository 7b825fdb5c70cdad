import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useBottomClearance, useGutter } from '../../hooks/useLayout';
import type { Resource } from '../../offline/queries';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Column } from '../Stack';
import { Placeholder, type PlaceholderProps } from '../states/Placeholder';
import { ResourceView } from '../states/ResourceView';
import { type FrameProps, ScreenFrame } from './ScreenFrame';

interface ResourceListProps<Item> {
  resource: Resource<Item[]>;
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  empty: PlaceholderProps;
  /** Scrolls with the list, above its items. */
  intro?: ReactNode;
  isWide?: boolean;
}

/**
 * A virtualized list with paging, pull to refresh, and the loading, error and empty states.
 * It does not recycle rows, which would put them out of order for screen readers and the Tab key.
 */
export function ResourceList<Item>({
  resource,
  renderItem,
  getKey,
  empty,
  intro,
  isWide,
}: ResourceListProps<Item>): ReactNode {
  const refresh = useAction(resource.refetch);
  const cellStyle = [styles.cell, { paddingHorizontal: useGutter(isWide) }];
  const contentStyle = { paddingTop: spacing.xs, paddingBottom: useBottomClearance() };
  return (
    <FlatList
      data={resource.data ?? []}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <Column style={cellStyle}>{renderItem(item, index)}</Column>}
      ListHeaderComponent={intro ? <Column style={cellStyle}>{intro}</Column> : null}
      ListEmptyComponent={
        <Column style={cellStyle}>
          <ResourceView resource={resource}>{() => <Placeholder {...empty} />}</ResourceView>
        </Column>
      }
      ListFooterComponent={
        resource.loadMore && <Button variant="link" label="Show more" onPress={resource.loadMore} />
      }
      onEndReached={resource.loadMore}
      onRefresh={refresh.run}
      refreshing={refresh.isRunning}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
    />
  );
}

export function ListFrame<Item>({
  header,
  footer,
  offlineMessage,
  ...listProps
}: FrameProps & ResourceListProps<Item>): ReactNode {
  return (
    <ScreenFrame
      header={header}
      footer={footer}
      offlineMessage={offlineMessage}
      isWide={listProps.isWide}
    >
      <ResourceList {...listProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: spacing.md } });
