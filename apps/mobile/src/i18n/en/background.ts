export const downloadOutlook = {
  open: "The screen stays on while Savana downloads",
  playing: "Downloads go on while this plays, also with the screen off",
  waiting: "With Savana open, these start as soon as the network allows",
  otherwise: "Otherwise they may wait for hours, or until you open Savana.",
};

export const news = {
  title: "Notifications",
  channel: "News",
  hint: "They are silent, and never come between 9 at night and 7 in the morning. Your phone decides when Savana may check, so they can be hours late.",
  cannotShow: "This phone cannot notify you yet",
  replies: { name: "Replies to you", headline: "There is a new reply in the community" },
  days: { name: "Tomorrow at the monastery", headline: "{{date}}: {{title}}" },
  talks: { name: "New talks", headline: "A new talk: {{title}}", several: "There are new talks" },
  offer: {
    title: "Shall we tell you when someone replies?",
    message:
      "The notification is silent, never comes at night and shows nobody’s words. You can change this in Settings.",
    confirmLabel: "Yes, tell me",
    cancelLabel: "No, thank you",
  },
};
