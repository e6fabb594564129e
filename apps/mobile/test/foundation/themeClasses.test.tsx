// Other tests load no styles. This one compiles the class names as a phone's build does.
import { screen } from "@testing-library/react-native";
import { render } from "nativewind/test";
import { View } from "react-native";
import { Theme } from "../../src/components/common/Theme";
import tailwindConfig from "../../tailwind.config";

const OPTIONS = { config: { theme: tailwindConfig.theme } };

test.each([
  ["light", "bg-surface", "rgba(255, 255, 255, 1)"],
  ["dark", "bg-surface", "rgba(23, 25, 28, 1)"],
  ["dark", "bg-accentText/50", "rgba(242, 201, 144, 0.5)"],
])("on a phone in the %s theme, %s is %s", async (name, className, backgroundColor) => {
  const box = <View testID="box" className={className} />;
  await render(<Theme name={name}>{box}</Theme>, OPTIONS);
  expect(screen.getByTestId("box")).toHaveStyle({ backgroundColor });
});

test("on a phone a change of theme reaches a view whose props have not changed", async () => {
  const box = <View testID="box" className="bg-surface" />;
  await render(<Theme name="light">{box}</Theme>, OPTIONS);
  screen.rerender(<Theme name="dark">{box}</Theme>);
  expect(screen.getByTestId("box")).toHaveStyle({ backgroundColor: "rgba(23, 25, 28, 1)" });
});
