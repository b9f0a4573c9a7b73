import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Card } from './Card';
import { useContentPadding, useRefreshControl } from './ScrollContent';
import { SectionHeader } from './SectionHeader';

interface Props<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Consecutive items with one title share a card under that heading. */
  getSectionTitle?: (item: Item) => string | undefined;
  isDivided?: boolean;
  initialIndex?: number;
  header?: ReactElement | false;
  footer?: ReactElement | false;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list that looks like one card per section. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  getSectionTitle,
  isDivided = true,
  initialIndex,
  header,
  footer,
  empty,
  onRefresh,
}: Props<Item>): ReactElement {
  const titles = items.map((item) => getSectionTitle?.(item));
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => {
        const title = titles[index];
        const isFirst = index === 0 || title !== titles[index - 1];
        const isLast = index === items.length - 1 || title !== titles[index + 1];
        return (
          <View style={isLast && styles.sectionEnd}>
            {isFirst && title && <SectionHeader title={title} style={styles.sectionHeader} />}
            <Card isFirst={isFirst} isLast={isLast} isDivided={isDivided}>
              {renderItem(item, index)}
            </Card>
          </View>
        );
      }}
      initialScrollIndex={initialIndex}
      ListHeaderComponent={header || null}
      ListFooterComponent={footer || null}
      ListEmptyComponent={empty}
      contentContainerStyle={useContentPadding()}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginBottom: SPACING.sm },
  sectionEnd: { marginBottom: SPACING.md },
});
