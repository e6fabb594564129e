import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, View } from "react-native";
import { Screen } from "../../src/components/common/Screen";
import { press, settle, showApp, type } from "../support/screens";
import { startPhone } from "../support/testPhone";

const QUESTION = { title: "Delete it?", confirmLabel: "Delete" };

async function openSignIn() {
  await showApp(await startPhone());
  await press("Me", "tab");
  await press("Sign in");
}

function tellOfKeyboard(event, screenY = 800) {
  return settle(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));
}

/** The room left under the topmost screen's content, in a window 800 high. */
function roomBelow() {
  const frame = screen.UNSAFE_getAllByType(Screen).at(-1).findByType(View);
  fireEvent(frame, "layout", { nativeEvent: { layout: { height: 800 } } });
  return frame.props.style.paddingBottom;
}

afterEach(() => tellOfKeyboard("keyboardDidHide"));

test("a screen makes room for the keyboard, and takes it back", async () => {
  await openSignIn();
  await tellOfKeyboard("keyboardDidShow", 500);
  expect(roomBelow()).toBe(300);
  await tellOfKeyboard("keyboardDidHide");
  expect(roomBelow()).toBe(0);
});

test("the code step makes room for a keyboard that stayed open after the address", async () => {
  await openSignIn();
  await tellOfKeyboard("keyboardDidShow", 500);
  await type("E-mail address", "newcomer@example.org");
  await press("Send me a code");
  expect(screen.queryByLabelText("E-mail address")).toBeNull();
  expect(roomBelow()).toBe(300);
});

test("a screen reader speaks a field's problem as it appears", async () => {
  await openSignIn();
  await type("E-mail address", "no address");
  await press("Send me a code");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    screen.getByRole("alert").props.children,
  );
});

test("Android's back button answers a question with no", async () => {
  const phone = await startPhone();
  await showApp(phone);
  let answer;
  await settle(() => (answer = phone.services.overlays.confirm(QUESTION)));
  await settle(() => phone.pressBack());
  expect(await answer).toBe(false);
});

test("a screen reader cannot reach the screen under a dialog", async () => {
  const phone = await startPhone();
  await showApp(phone);
  await settle(() => phone.services.overlays.confirm(QUESTION));
  expect(screen.queryByRole("tab", { name: "Me" })).toBeNull();
  await press("Cancel");
  expect(screen.getByRole("tab", { name: "Me" })).toBeOnTheScreen();
});
