import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../src/App";
import type { TestPhone } from "./testPhone";
import { pass } from "./time";

/** Does something outside React, lets time pass, and lets the screen catch up. */
export async function settle(action?: () => unknown, seconds = 0.05): Promise<void> {
  await act(async () => {
    void action?.();
  });
  await act(() => pass(seconds));
}

/** Draws the whole app on a phone. Find things on it by role and label. */
export async function showApp(phone: TestPhone): Promise<void> {
  render(<App supervisor={phone.supervisor} />);
  await settle();
}

/** Presses the topmost control that has this name. */
export async function press(name: string | RegExp, role = "button"): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  for (const topmost of controls.slice(-1)) fireEvent.press(topmost);
  await settle();
}

/** Draws the app and goes to a tab, whether or not its label says that it has news. */
export async function openTab(phone: TestPhone, tab: string): Promise<void> {
  await showApp(phone);
  await press(new RegExp(`^${tab}(,|$)`), "tab");
}

export async function type(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}
