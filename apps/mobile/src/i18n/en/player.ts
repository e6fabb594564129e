export const player = {
  play: "Play",
  pause: "Pause",
  skipBack: "Back 15 seconds",
  skipForward: "Forward 15 seconds",
  open: "Open the player: {{title}}",
  close: "Close the player",
  position: "Position in the recording",
  positionOf: "{{position}} of {{duration}}",
  speed: "Playback speed",
  speedNow: "Playback speed: {{speed}}×",
  buffering: "Loading…",
  cannotPlay: "Can't play right now",
  cannotPlayHint: "Your place is safe.",
  note: "Note",
  about: "About",
  noDescription: "This recording has no description.",
  backTo: "Back to {{time}}",
  stayHere: "Stay here",
  fromStart: "Play from the beginning",
  putAway: "Put the player away",
  movedTo: "Moved to {{time}}, where you stopped on your other phone",
  next: { upNext: "Up next", series: "Next in this series" },
  settings: "Listening",
  saveData: "Use less mobile data",
  saveDataHint: "About 14 MB an hour, with slightly plainer sound",
};

export const repeat = {
  title: "Repeat",
  hint: "The recording begins again each time it ends.",
  off: "Off",
  times: "{{count}} times",
  round: "{{round}} of {{total}}",
  untilSleep: "Until the sleep timer ends",
};

export const sleep = {
  title: "Sleep timer",
  hint: "The sound fades gently. Next time, you can return to where you are now.",
  off: "Off",
  minutes: "{{count}} minutes",
  endOfTalk: "At the end of the talk",
  setHere: "Where the sleep timer began",
};

export const upNext = {
  title: "Up next",
  empty: "Nothing is waiting",
  emptyHint: "It will be quiet when the talk ends. Add talks from the menu on any row.",
  offline: "Only downloaded talks will follow.",
  playing: "Playing",
  then: "Then",
  talks_one: "{{count}} talk",
  talks_other: "{{count}} talks",
  hours: "{{hours}}\u00A0h {{minutes}}\u00A0min",
  atSpeed: "{{time}} at {{speed}}×",
  onPhone: "{{count}} on this phone",
  allOnPhone: "All on this phone",
  downloadOthers: "Download the other {{count}} ({{size}})",
  queueNextParts: "Queue and download the next {{count}}",
  playNext: "Play next",
  add: "Add to Up next",
  added: "Added to Up next",
  full: "Up next is full. Please remove some talks first.",
  remove: "Remove from Up next",
  move: "Number {{number}}: move {{title}}",
  moveUp: "Move up",
  moveDown: "Move down",
  clear: "Clear the list",
  clearQuestion: "Clear Up next?",
  clearHint: "Your downloads and your place in each talk are kept.",
};

export const series = {
  title: "Series",
  talkOf: "{{series}} · Talk {{number}} of {{total}}",
  partOf: "{{series}} · Part {{number}} of {{total}}",
  keepPlaying: "Keep playing",
  keepPlayingHint: "The next part starts by itself",
  hoursLeft: "{{hours}} h {{minutes}} min left",
  begin: "Begin",
  goOn: "Continue",
};

export const listening = {
  empty: "Nothing left unfinished",
  emptyOffline: "No unfinished talk is on this phone",
  emptyHint: "A talk that you pause part of the way through will wait for you here.",
  openLibrary: "Go to the Library",
  offline: "Only downloaded talks can be played just now.",
  markFinished: "Mark as heard",
  markedFinished: "Marked as heard",
  markUnheard: "Mark as unheard",
  markedUnheard: "Marked as unheard",
  gone: "This is no longer available",
  goneHint: "There is more to hear in the Library.",
};

export const shareTalk = {
  whole: "From the beginning",
  from: "From {{time}}",
  momentHint: "The link opens at this moment.",
};
