import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { GroupedItem } from "./Row";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { Stack } from "./Stack";

const FIRST_SCREEN_ITEM_COUNT = 15;

interface ListScreenProps<Item> extends ScreenFrameProps {
  items: Item[];
  renderItem(item: Item): ReactElement;
  /** Items are rows of one group, or separate cards. */
  layout?: "rows" | "cards";
  header?: ReactNode;
  /** Shown when `items` is empty: a `QueryPlaceholder` or an `EmptyState`. */
  placeholder: ReactElement;
  /** An infinite query, whose next page loads near the end of the list. */
  pager?: { hasNextPage: boolean; isFetching: boolean; fetchNextPage(): unknown };
}

/** A screen with a virtualized list. */
export function ListScreen<Item extends { id: string }>({
  items,
  renderItem,
  layout = "rows",
  header,
  placeholder,
  pager,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const { colors } = useTheme();
  return (
    <ScreenFrame {...frameProps}>
      {({ contentStyle, refreshControl }) => (
        <FlatList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) =>
            layout === "cards" ? (
              <View style={styles.card}>{renderItem(item)}</View>
            ) : (
              <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
                {renderItem(item)}
              </GroupedItem>
            )
          }
          ListHeaderComponent={
            <Stack gap="md" style={styles.header}>
              {header}
            </Stack>
          }
          ListEmptyComponent={placeholder}
          ListFooterComponent={
            pager?.hasNextPage && pager.isFetching ? (
              <ActivityIndicator color={colors.neutral} style={styles.spinner} />
            ) : null
          }
          onEndReached={() => pager?.hasNextPage && !pager.isFetching && pager.fetchNextPage()}
          initialNumToRender={FIRST_SCREEN_ITEM_COUNT}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={contentStyle}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  card: { paddingBottom: spacing.md },
  spinner: { padding: spacing.lg },
});
