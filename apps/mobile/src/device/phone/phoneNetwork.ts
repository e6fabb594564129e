import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";
import type { Network } from "../device";

export function createPhoneNetwork(): Network {
  // The library would otherwise call a Google address to test the connection. We ask our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: (listener) =>
      NetInfo.addEventListener(({ type, isConnected, details }) =>
        listener({
          isConnected: isConnected !== false,
          isMetered: type === NetInfoStateType.cellular || details?.isConnectionExpensive !== false,
        }),
      ),
  };
}
