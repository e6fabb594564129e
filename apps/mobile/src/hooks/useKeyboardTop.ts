import { useEffect, useState } from "react";
import { Keyboard, type KeyboardEvent } from "react-native";

/** How far down the window the keyboard begins. Infinity while there is none. */
export function useKeyboardTop(): number {
  const [keyboard, setKeyboard] = useState(Keyboard.isVisible() ? Keyboard.metrics() : undefined);

  useEffect(() => {
    const show = (event: KeyboardEvent): void => setKeyboard(event.endCoordinates);
    const hide = (): void => setKeyboard(undefined);
    // Only iOS says what the keyboard will do.
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", show),
      Keyboard.addListener("keyboardDidShow", show),
      Keyboard.addListener("keyboardWillHide", hide),
      Keyboard.addListener("keyboardDidHide", hide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // With Prefer Cross-Fade Transitions on, iOS can report zero, which would leave no screen at all.
  return keyboard?.screenY || Infinity;
}
