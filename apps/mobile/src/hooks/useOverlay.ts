import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";
import { useServices } from "./useServices";

/**
 * For a sheet or a dialog. While it is rendered, the keyboard is away, screen readers pass over the
 * screen beneath, and Android's back button closes it.
 */
export function useOverlay(onClose: () => void): void {
  const { device, overlays } = useServices();
  const onBackPress = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    overlays.countOpen(1);
    const releaseBackButton = device.lifecycle.onBackPress(() => onBackPress());
    return () => {
      overlays.countOpen(-1);
      releaseBackButton();
    };
  }, [device, overlays]);
}
