import type { NavigationContainerRef } from "@react-navigation/native";
import { parseAppLink } from "@savana/core";
import type { Services } from "../services/services";
import type { RootRoutes } from "./routes";

type Navigation = NavigationContainerRef<RootRoutes>;

function openHome(navigation: Navigation): void {
  const home = { screen: "HomeTab", params: { screen: "Home", pop: true } } as const;
  navigation.navigate("Tabs", home, { pop: true });
}

function openInbox(navigation: Navigation): void {
  const inbox = { screen: "Inbox", initial: false, pop: true } as const;
  navigation.navigate("Tabs", { screen: "CommunityTab", params: inbox }, { pop: true });
}

/** Acts on a link that opened the app. Only a widget's Play button starts any sound. */
export function openLink(url: string, navigation: Navigation, services: Services): void {
  const link = parseAppLink(url);
  if (!link) return;
  if (link.to === "talk") {
    return navigation.navigate("Player", { itemId: link.itemId, atSec: link.atSec });
  }
  // The notification is the sitting's then, and playing a talk would end it.
  if (services.practice.sitting.isUnderWay) {
    return navigation.navigate("Sitting", undefined, { pop: true });
  }
  if (link.to === "inbox") return openInbox(navigation);

  const { nextTalk, player, recentTalks } = services.playback;
  const current = link.to === "play" ? nextTalk.talkToPlay : player.state.item;
  const item = current ?? recentTalks.last();
  if (link.to === "home" || !item) return openHome(navigation);

  if (link.to === "play") player.play(item);
  if (link.to === "pause") player.pause();
  navigation.navigate("Player", { itemId: item.id, item });
}
