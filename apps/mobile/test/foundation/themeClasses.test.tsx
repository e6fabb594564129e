// Other tests load no styles. This one compiles the class names as a phone's build does.
import { screen } from "@testing-library/react-native";
import { render } from "nativewind/test";
import { View } from "react-native";
import { Theme } from "../../src/components/common/Theme";
import tailwindConfig from "../../tailwind.config";

test.each([
  ["light", "bg-surface", "rgba(255, 255, 255, 1)"],
  ["dark", "bg-surface", "rgba(23, 25, 28, 1)"],
  ["dark", "bg-accentText/50", "rgba(242, 201, 144, 0.5)"],
])("on a phone in the %s theme, %s is %s", async (name, className, backgroundColor) => {
  await render(
    <Theme name={name}>
      <View testID="box" className={className} />
    </Theme>,
    { config: { theme: tailwindConfig.theme } },
  );
  expect(screen.getByTestId("box")).toHaveStyle({ backgroundColor });
});
