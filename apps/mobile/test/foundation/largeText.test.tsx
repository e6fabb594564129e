import { render, renderHook, screen } from "@testing-library/react-native";
import { Dimensions, View } from "react-native";
import { CompactView } from "../../src/components/common/CompactView";
import { Text } from "../../src/components/common/Text";
import { useIsTextLarge } from "../../src/hooks/useIsTextLarge";

test.each([
  [320, 1.15, false],
  [390, 1.5, false],
  [320, 1.5, true],
  [390, 2, true],
  [800, 2, false],
])("%d wide with text at %d times, words need the whole row: %s", async (width, fontScale, is) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
  const { result } = await renderHook(useIsTextLarge);
  expect(result.current).toBe(is);
});

test.each([
  ["a page", undefined, View],
  ["a bar", 1.4, CompactView],
])("the limit to the growth of text in %s is %s", async (_where, limit, Holder) => {
  await render(
    <Holder>
      <Text>Words</Text>
    </Holder>,
  );
  expect(screen.getByText("Words").props.maxFontSizeMultiplier).toBe(limit);
});
