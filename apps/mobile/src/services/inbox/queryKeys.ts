export const inboxKeys = {
  all: ["inbox"],
  entries: ["inbox", "entries"],
  unreadCount: ["inbox", "unreadCount"],
};
