import { NEUTRAL_NAMES } from "@savana/core";

export const account = {
  title: "Account",
  signIn: "Sign in",
  continueAsGuest: "Continue as a guest",
  invitationHeading: "Keep your practice with you",
  invitationMessage:
    "Sign in to write notes, join the community and find your place again on any phone.",
  signedOutHeading: "You have been signed out",
  signedOutMessage: "Please sign in again to see your notes and your practice.",
  signedOutNotice: "You have been signed out. Please sign in again whenever you are ready.",
  deletedHeading: "The account was deleted",
  deletedMessage:
    "An account that was used here has been deleted, so its notes and practice were erased from this phone.",
  name: "Your name",
  nameLabel: "Name",
  nameHeading: "What shall we call you?",
  nameMessage: "Others see this name beside what you share. They never see your e-mail address.",
  nameLater: "Later",
  neutralName: NEUTRAL_NAMES.en,
  addName: "Add your name",
  changeName: "Change your name",
  blockedMembers: "Blocked members",
  signOut: "Sign out",
  signOutQuestion: "Sign out of this phone?",
  signOutMessage: "Your notes and your practice will be here when you sign in again.",
  signOutWaiting:
    "Some changes have not reached your account yet. Any that cannot be sent now will wait on this phone until you sign in here again.",
};

export const signIn = {
  addressHeading: "Welcome",
  addressMessage: "We will e-mail you a code. If you are new here, this also makes your account.",
  email: "E-mail address",
  invalidEmail: "Please enter an address such as name@example.com.",
  sendCode: "Send me a code",
  codeHeading: "Look in your e-mail",
  codeMessage: "Enter the six digits that we sent to {{email}}",
  code: "Six-digit code",
  resendIn_one: "You can ask for a new code in {{count}} second",
  resendIn_other: "You can ask for a new code in {{count}} seconds",
  noMail: "Nothing yet? It may be in your spam folder.",
  resend: "Send a new code",
  sentAgain: "A new code is on its way.",
  changeAddress: "Use another address",
  deletion_unconfirmed:
    "No reply came, so we do not know yet whether your account was deleted. If it was, this phone will tell you when it next connects.",
  wrong_code: "That code is not right, or it has expired. Please try again.",
  mail_unavailable: "We could not send the e-mail just now. Please try again in a moment.",
};

export const sync = {
  notLoadedHint: "Any that are in your account will appear here when it can be reached.",
  saved: "Saved to your account",
  partlySaved: "Partly saved to your account",
  waiting: "Waiting to be sent",
  waitingForConnection: "Waiting for a connection",
  waitingNotes_one: "{{count}} note",
  waitingNotes_other: "{{count}} notes",
  waitingOthers_one: "{{count}} change",
  waitingOthers_other: "{{count}} changes",
  refused_one: "{{count}} change could be kept only on this phone",
  refused_other: "{{count}} changes could be kept only on this phone",
  lastToday: "Last synced today at {{time}}",
  lastOn: "Last synced on {{date}}",
  never: "Not synced yet",
  now: "Sync now",
  syncing: "Syncing",
};

export const deleteAccount = {
  title: "Delete account",
  heading: "Before you go",
  goesTitle: "What is deleted",
  goes: "Your profile, notes, Sadhu marks, favourites, places in talks and books, listening and meditation history, streak, milestones and reactions.",
  staysTitle: "What stays",
  stays:
    "Your reflections and comments stay, under the name “Former member”. Downloads stay on this phone.",
  action: "Delete my account",
  keep: "Keep my account",
  question: "Delete your account for good?",
  cannotBeUndone: "This cannot be undone.",
  confirm: "Delete for good",
  done: "Your account has been deleted. You are welcome to go on listening.",
};
