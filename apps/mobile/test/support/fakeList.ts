import { FlatList } from "react-native";

/** FlashList measures natively, so tests draw a FlatList that has the methods the app calls. */
export class FlashList extends FlatList {
  recomputeViewableItems(): void {}
}
