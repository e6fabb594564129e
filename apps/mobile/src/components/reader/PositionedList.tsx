import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from "react";
import { type NativeScrollEvent, View } from "react-native";

const ROWS_AT_A_TIME = 100;
// A smaller move than this comes from rounding, not from the reader.
const ROUNDING_PIXELS = 4;

/** A point in a list: a row, and how far down that row. */
export interface ListPoint {
  index: number;
  fraction: number;
}

interface PositionedListProps<Row> {
  label: string;
  rows: Row[];
  /** What to put at the top. It is read once: give the list a new `key` to move it. */
  opensAt: ListPoint;
  renderRow(row: Row, index: number): ReactElement;
  /** Tells what is at the top after the reader has scrolled, and never after the list's own moves. */
  onScroll?(top: ListPoint, distanceToEnd: number): void;
  /** Called if the list opens with its last row in view, where there may be nothing to scroll. */
  onOpenAtEnd?(distanceToEnd: number): void;
}

function furthestOffset<Row>(view: FlashListRef<Row>): number {
  return view.getChildContainerDimensions().height - view.getWindowSize().height;
}

/**
 * A list of any length that opens at an exact point. FlashList guesses the height of every row that
 * it has not drawn, and misses across thousands of them. So it is given only the rows around the
 * point, and more as either end comes near.
 */
export function PositionedList<Row>({
  label,
  rows,
  opensAt,
  renderRow,
  onScroll,
  onOpenAtEnd,
}: PositionedListProps<Row>): ReactNode {
  const list = useRef<FlashListRef<Row>>(null);
  /** The offset that this component last scrolled to. Null once the reader has scrolled. */
  const automaticOffset = useRef<number | null>(0);
  const [opening] = useState(opensAt);
  const isAtStart = opening.index === 0 && opening.fraction === 0;
  const [isPositioned, setIsPositioned] = useState(isAtStart);
  const [hasArrived, setHasArrived] = useState(isAtStart);
  const [first, setFirst] = useState(Math.max(opening.index - ROWS_AT_A_TIME, 0));
  const [end, setEnd] = useState(opening.index + ROWS_AT_A_TIME);
  const loadedRows = useMemo(() => rows.slice(first, end), [end, first, rows]);

  function openingOffset(view: FlashListRef<Row>): number {
    const { y = 0, height = 0 } = view.getLayout(opening.index - first) ?? {};
    return Math.max(Math.min(y + height * opening.fraction, furthestOffset(view)), 0);
  }

  /** Rows above the opening point are measured late, and each measurement shifts it. */
  function realignToOpening(): void {
    if (!list.current) return;
    automaticOffset.current = openingOffset(list.current);
    list.current.scrollToOffset({ offset: automaticOffset.current, animated: false });
  }

  function reportIfAtEnd(): void {
    if (list.current?.computeVisibleIndices().endIndex !== rows.length - 1) return;
    onOpenAtEnd?.(furthestOffset(list.current) - openingOffset(list.current));
  }

  async function goToOpening(): Promise<void> {
    // That point of the row meets the same point of the window, and then moves up to its top.
    await list.current?.scrollToIndex({
      index: opening.index - first,
      viewPosition: opening.fraction,
      viewOffset: opening.fraction * list.current.getWindowSize().height,
      animated: false,
    });
    realignToOpening();
    setIsPositioned(true);
    reportIfAtEnd();
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const view = list.current;
    if (!view) return;
    const isAt = (offset: number): boolean => Math.abs(contentOffset.y - offset) < ROUNDING_PIXELS;
    if (automaticOffset.current !== null) {
      if (isAt(openingOffset(view))) return setHasArrived(true);
      if (!isPositioned || isAt(automaticOffset.current)) return;
      automaticOffset.current = null;
    }

    const index = Math.max(view.getFirstVisibleIndex(), 0);
    const { y = 0, height = 1 } = view.getLayout(index) ?? {};
    const fraction = Math.min(Math.max((contentOffset.y - y) / height, 0), 1);
    const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
    onScroll?.({ index: first + index, fraction }, end < rows.length ? Infinity : below);
  }

  return (
    // Flattened once it is opaque, this view would re-attach the list while it is being positioned.
    <View collapsable={false} style={{ flex: 1, opacity: hasArrived || isPositioned ? 1 : 0 }}>
      <FlashList
        ref={list}
        aria-label={label}
        aria-busy={!isPositioned}
        data={loadedRows}
        keyExtractor={(_row, index) => String(first + index)}
        renderItem={({ item, index }) => renderRow(item, first + index)}
        // The bar would measure the loaded rows, and not the whole.
        showsVerticalScrollIndicator={false}
        // On iOS a stray tap on the clock would scroll to the top and lose the position.
        scrollsToTop={false}
        scrollEventThrottle={16}
        onLoad={isAtStart ? reportIfAtEnd : () => void goToOpening()}
        onCommitLayoutEffect={hasArrived && !isPositioned ? realignToOpening : undefined}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        onStartReached={
          isPositioned ? () => setFirst(Math.max(first - ROWS_AT_A_TIME, 0)) : undefined
        }
        onStartReachedThreshold={1}
        onEndReached={() => setEnd(Math.min(end + ROWS_AT_A_TIME, rows.length))}
        onEndReachedThreshold={2}
      />
    </View>
  );
}
