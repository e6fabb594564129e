import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { SectionHeading } from "./SectionHeading";

interface ShelfProps {
  title: string;
  onSeeAll?(): void;
  children: ReactNode;
}

/** A heading above a row of cards that scrolls sideways. */
export function Shelf({ children, ...heading }: ShelfProps): ReactNode {
  return (
    <>
      <SectionHeading {...heading} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3 px-gutter"
      >
        {children}
      </ScrollView>
    </>
  );
}
