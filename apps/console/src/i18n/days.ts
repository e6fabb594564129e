export const en = {
  days: {
    title: "Days at the monastery",
    about: "Listeners see the next day on Home, from a week before it.",
    previousYear: "Previous year",
    nextYear: "Next year",
    add: "Add a day",
    edit: "Edit the day",
    poya: "Poya day",
    isPoya: "This is a Poya day",
    words: "A few words",
    talk: "A talk for the day (optional)",
    findTalk: "Type to find a talk",
    emptyTitle: "No days in this year yet",
    emptyText: "Add the Poya days from the official calendar, and the monastery's own days.",
    deleteTitle: "Delete this day?",
    deleteText: "It will no longer be shown in the app. Its talk stays in the library.",
  },
};

export const si: typeof en = {
  days: {
    title: "ආරාමයේ විශේෂ දින",
    about: "ඊළඟ විශේෂ දිනය සතියකට පෙර සිට ශ්‍රාවකයන්ගේ මුල් පිටුවේ පෙනේ.",
    previousYear: "පෙර වර්ෂය",
    nextYear: "ඊළඟ වර්ෂය",
    add: "දිනයක් එක් කරන්න",
    edit: "දිනය සංස්කරණය",
    poya: "පොහොය දිනය",
    isPoya: "මෙය පොහොය දිනයකි",
    words: "කෙටි විස්තරයක්",
    talk: "එදිනට දේශනාවක් (අනිවාර්ය නැත)",
    findTalk: "දේශනාවක් සෙවීමට ලියන්න",
    emptyTitle: "මෙම වර්ෂයට තවම දින එක් කර නැත",
    emptyText: "නිල දින දර්ශනයේ පොහොය දින සහ ආරාමයේ විශේෂ දින එක් කරන්න.",
    deleteTitle: "මෙම දිනය මකන්නද?",
    deleteText: "එය තවදුරටත් යෙදුමේ නොපෙනේ. එහි දේශනාව පුස්තකාලයේ පවතී.",
  },
};
