import type { NavigationContainerRef } from "@react-navigation/native";
import type { Services } from "../services/services";
import type { RootRoutes } from "./routes";

const PLAYBACK_NOTIFICATION = "trackplayer://notification.click";

/** Acts on a link that opened the app. */
export function openLink(
  url: string,
  navigation: NavigationContainerRef<RootRoutes>,
  services: Services,
): void {
  const { item } = services.playback.player.store.getState();
  if (url === PLAYBACK_NOTIFICATION && item)
    navigation.navigate("Player", { itemId: item.id, item });
}
