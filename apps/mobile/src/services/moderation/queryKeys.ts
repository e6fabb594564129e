import type { ItemListName } from "../api/moderationApi";

export const moderationKeys = {
  all: ["moderation"],
  waitingCount: ["moderation", "waitingCount"],
  itemLists: ["moderation", "items"],
  itemList: (name: ItemListName) => ["moderation", "items", name],
  suspended: ["moderation", "suspended"],
  history: ["moderation", "history"],
  blocked: ["moderation", "blocked"],
};
