export const common = {
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  continue: "Continue",
  done: "Done",
  save: "Save",
  edit: "Edit",
  delete: "Delete",
  share: "Share",
  more: "More options",
  retry: "Retry",
  loading: "Loading",
  clearSearch: "Clear the search",
  seeAll: "{{title}}: see all",
  offline: "Offline",
  serverDown: "Savana cannot answer just now",
  minutes: "{{count}} min",
  minutesLeft: "{{count}} min left",
};

export const errors = {
  title: "This could not be loaded",
  unknown: "Something went wrong. Please try again.",
  unreachable: "There is no connection just now. Please try again in a moment.",
  unavailable: "Savana cannot answer just now. Please try again in a moment.",
  timeout: "The connection is too slow just now. Please try again.",
  unauthorized: "Please sign in first.",
  forbidden: "Your account cannot do this.",
  not_found: "This is no longer available.",
  invalid_input: "Please check what you entered.",
  name_taken: "This name is reserved. Please choose another.",
  too_large: "This is too large to send.",
  wait_one: "Please wait {{count}} minute and try again.",
  wait_other: "Please wait {{count}} minutes and try again.",
  couldNotSave: "Your phone could not save this. Please free some space.",
};

export const fields = {
  required: "Please fill this in.",
  too_short: "Please write at least {{min}} characters.",
  too_long: "Please keep this within {{max}} characters.",
  invalid: "This does not look right. Please check it.",
};

export const tabs = {
  Home: "Home",
  Library: "Library",
  Meditate: "Meditate",
  Community: "Community",
  Me: "Me",
  withNews: "{{tab}}, something new",
};
