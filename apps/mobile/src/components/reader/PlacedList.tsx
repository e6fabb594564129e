import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from "react";
import { type NativeScrollEvent, View } from "react-native";

const ROWS_AT_A_TIME = 100;
// Rounding moves a list by less than this, and a reader by more.
const SLACK = 4;

/** A point in a list: a row, and how far down that row. */
export interface ListPoint {
  index: number;
  fraction: number;
}

interface PlacedListProps<Row> {
  label: string;
  rows: Row[];
  /** What to put at the top. It is read once: give the list a new `key` to move it. */
  opensAt: ListPoint;
  renderRow(row: Row, index: number): ReactElement;
  /** Tells what is at the top after the reader has scrolled, and never after the list's own moves. */
  onScroll?(top: ListPoint, distanceToEnd: number): void;
  /** For a list so short that it opens with its first and last rows in view. */
  onAllInView?(distanceToEnd: number): void;
}

function furthestOffset<Row>(view: FlashListRef<Row>): number {
  return view.getChildContainerDimensions().height - view.getWindowSize().height;
}

/**
 * A list of any length that opens at an exact point. FlashList guesses the height of every row that
 * it has not drawn, and misses across thousands of them. So it is given only the rows around the
 * point, and more as either end comes near.
 */
export function PlacedList<Row>({
  label,
  rows,
  opensAt,
  renderRow,
  onScroll,
  onAllInView,
}: PlacedListProps<Row>): ReactNode {
  const list = useRef<FlashListRef<Row>>(null);
  /** Where the list last put itself. Null once the reader has scrolled it. */
  const restingOffset = useRef<number | null>(0);
  const [opening] = useState(opensAt);
  const isAtStart = opening.index === 0 && opening.fraction === 0;
  const [isPlaced, setIsPlaced] = useState(isAtStart);
  const [hasArrived, setHasArrived] = useState(isAtStart);
  const [first, setFirst] = useState(Math.max(opening.index - ROWS_AT_A_TIME, 0));
  const [end, setEnd] = useState(opening.index + ROWS_AT_A_TIME);
  const givenRows = useMemo(() => rows.slice(first, end), [end, first, rows]);

  function openingOffset(view: FlashListRef<Row>): number {
    const { y = 0, height = 0 } = view.getLayout(opening.index - first) ?? {};
    return Math.max(Math.min(y + height * opening.fraction, furthestOffset(view)), 0);
  }

  /** Rows above are still measured after it arrives, and FlashList does not yet make up for them. */
  function holdOpening(): void {
    if (!list.current) return;
    restingOffset.current = openingOffset(list.current);
    list.current.scrollToOffset({ offset: restingOffset.current, animated: false });
  }

  function checkAllInView(): void {
    if (list.current?.computeVisibleIndices().endIndex !== rows.length - 1) return;
    onAllInView?.(furthestOffset(list.current));
  }

  async function goToOpening(): Promise<void> {
    // That point of the row meets the same point of the window, and then moves up to its top.
    await list.current?.scrollToIndex({
      index: opening.index - first,
      viewPosition: opening.fraction,
      viewOffset: opening.fraction * list.current.getWindowSize().height,
      animated: false,
    });
    holdOpening();
    setIsPlaced(true);
  }

  function follow({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const view = list.current;
    if (!view) return;
    const isAt = (offset: number): boolean => Math.abs(contentOffset.y - offset) < SLACK;
    if (restingOffset.current !== null) {
      if (isAt(openingOffset(view))) return setHasArrived(true);
      if (!isPlaced || isAt(restingOffset.current)) return;
      restingOffset.current = null;
    }

    const index = Math.max(view.getFirstVisibleIndex(), 0);
    const { y = 0, height = 1 } = view.getLayout(index) ?? {};
    const fraction = Math.min(Math.max((contentOffset.y - y) / height, 0), 1);
    const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
    onScroll?.({ index: first + index, fraction }, end < rows.length ? Infinity : below);
  }

  return (
    // Flattened once it is opaque, this view would re-attach the list while it is being placed.
    <View collapsable={false} style={{ flex: 1, opacity: hasArrived || isPlaced ? 1 : 0 }}>
      <FlashList
        ref={list}
        aria-label={label}
        aria-busy={!isPlaced}
        data={givenRows}
        keyExtractor={(_row, index) => String(first + index)}
        renderItem={({ item, index }) => renderRow(item, first + index)}
        // The bar would measure the rows given so far, and not the whole.
        showsVerticalScrollIndicator={false}
        // On iOS a stray tap on the clock would throw the place away.
        scrollsToTop={false}
        scrollEventThrottle={16}
        onLoad={isAtStart ? checkAllInView : () => void goToOpening()}
        onCommitLayoutEffect={hasArrived && !isPlaced ? holdOpening : undefined}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        onStartReached={isPlaced ? () => setFirst(Math.max(first - ROWS_AT_A_TIME, 0)) : undefined}
        onStartReachedThreshold={1}
        onEndReached={() => setEnd(Math.min(end + ROWS_AT_A_TIME, rows.length))}
        onEndReachedThreshold={2}
      />
    </View>
  );
}
