import { renderHook, screen } from "@testing-library/react-native";
import { useColorScheme } from "react-native";
import { PALETTES } from "../../src/constants/colors";
import { useReaderThemeName } from "../../src/hooks/reader/useReaderLook";
import { ServicesContext } from "../../src/hooks/useServices";
import { ThemeContext } from "../../src/hooks/useTheme";
import { openTab, press, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";

const setSystemTheme = (theme) => jest.mocked(useColorScheme).mockReturnValue(theme);

beforeEach(() => setSystemTheme("light"));

async function choose(theme) {
  const phone = await startPhone();
  await openTab(phone, "Me");
  await press("Settings");
  await press(theme, "radio");
  return phone;
}

test("the app is dark when the system is", async () => {
  setSystemTheme("dark");
  await showApp(await startPhone());
  expect(screen.getByText("Home")).toHaveStyle({ color: PALETTES.dark.ink });
});

test("choosing Light overrides a dark system", async () => {
  setSystemTheme("dark");
  await choose("Light");
  expect(screen.getByText("Appearance")).toHaveStyle({ color: PALETTES.light.muted });
});

test("the system is told the choice, for its keyboard and dialogs", async () => {
  const phone = await choose("Dark");
  expect(phone.setTheme).toHaveBeenLastCalledWith("dark");
});

function readerPageInDarkApp({ services }) {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <ThemeContext value="dark">{children}</ThemeContext>
    </ServicesContext>
  );
  return renderHook(useReaderThemeName, { wrapper }).result.current;
}

test("the Reader's page follows a dark app", async () => {
  expect(readerPageInDarkApp(await startPhone())).toBe("dark");
});

test("a page colour that was chosen stays in a dark app", async () => {
  const phone = await startPhone();
  phone.services.reading.theme.set("sepia");
  expect(readerPageInDarkApp(phone)).toBe("sepia");
});
