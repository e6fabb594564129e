import { NEUTRAL_NAMES } from "@savana/core";
import type * as english from "../en/account";

export const account: typeof english.account = {
  title: "ගිණුම",
  signIn: "පිවිසෙන්න",
  continueAsGuest: "ගිණුමක් නැතිව ඉදිරියට",
  invitationHeading: "ඔබේ පුහුණුව සුරැකිව තබාගන්න",
  invitationMessage:
    "සටහන් ලිවීමට, කල්‍යාණ මිත්‍රයන් හා එක්වීමට සහ ඕනෑම දුරකථනයකින් නැවතුණු තැන සිට ශ්‍රවණය කිරීමට පිවිසෙන්න.",
  signedOutHeading: "ඔබ ගිණුමෙන් නික්මී ඇත",
  signedOutMessage: "ඔබේ සටහන් සහ පුහුණුව බැලීමට කරුණාකර නැවත පිවිසෙන්න.",
  signedOutNotice: "ඔබ ගිණුමෙන් නික්මී ඇත. ඔබට පහසු වේලාවක නැවත පිවිසෙන්න.",
  deletedHeading: "ගිණුම මකා ඇත",
  deletedMessage: "මෙහි භාවිත කළ ගිණුමක් මකා ඇති නිසා, එහි සටහන් සහ පුහුණුව මෙම දුරකථනයෙන් ඉවත් කළා.",
  name: "ඔබේ නම",
  nameLabel: "නම",
  nameHeading: "අපි ඔබ අමතන්නේ කෙසේද?",
  nameMessage: "ඔබ බෙදාගන්නා දේ සමඟ අන් අයට පෙනෙන්නේ මේ නමයි. ඔබේ වි-තැපැල් ලිපිනය ඔවුන්ට නොපෙනේ.",
  nameLater: "පසුව",
  neutralName: NEUTRAL_NAMES.si,
  addName: "ඔබේ නම එක් කරන්න",
  changeName: "නම වෙනස් කරන්න",
  blockedMembers: "අවහිර කළ සාමාජිකයෝ",
  signOut: "නික්මෙන්න",
  signOutQuestion: "ගිණුමෙන් නික්මෙන්නද?",
  signOutMessage: "ඔබ නැවත පිවිසෙන විට ඔබේ සටහන් සහ පුහුණුව එලෙසම තිබේවි.",
  signOutWaiting:
    "සමහර වෙනස්කම් තවම ඔබේ ගිණුමට ලැබී නැත. දැන් යැවිය නොහැකි දේ, ඔබ මෙහි නැවත පිවිසෙන තුරු මෙම දුරකථනයේ රැඳී තිබේවි.",
};

export const signIn: typeof english.signIn = {
  addressHeading: "සාදරයෙන් පිළිගනිමු",
  addressMessage: "අපි ඔබේ වි-තැපෑලට කේතයක් එවන්නෙමු. තවම ගිණුමක් නැත්නම්, ඒ සමඟම එය සෑදේ.",
  email: "වි-තැපැල් ලිපිනය",
  invalidEmail: "කරුණාකර name@example.com වැනි ලිපිනයක් ඇතුළත් කරන්න.",
  sendCode: "කේතයක් එවන්න",
  codeHeading: "ඔබේ වි-තැපෑල බලන්න",
  codeMessage: "{{email}} වෙත එවූ ඉලක්කම් හය ඇතුළත් කරන්න",
  code: "ඉලක්කම් හයේ කේතය",
  resendIn_one: "තව තත්පර {{count}}කින් අලුත් කේතයක් ඉල්ලිය හැක",
  resendIn_other: "තව තත්පර {{count}}කින් අලුත් කේතයක් ඉල්ලිය හැක",
  noMail: "තවම ලැබුණේ නැද්ද? Spam ෆෝල්ඩරයත් බලන්න.",
  resend: "අලුත් කේතයක් එවන්න",
  sentAgain: "අලුත් කේතයක් එවා ඇත.",
  changeAddress: "වෙනත් ලිපිනයක් යොදන්න",
  deletion_unconfirmed:
    "පිළිතුරක් නොලැබුණු නිසා ගිණුම මැකුණාදැයි තවම නොදනිමු. එය මැකී ඇත්නම්, නැවත සම්බන්ධ වූ විට ඔබට දන්වන්නෙමු.",
  wrong_code: "එම කේතය වැරදියි, නැතහොත් කල් ඉකුත් වී ඇත. කරුණාකර නැවත උත්සාහ කරන්න.",
  mail_unavailable: "දැන් වි-තැපෑල යැවිය නොහැකි විය. මඳ වේලාවකින් නැවත උත්සාහ කරන්න.",
};

export const sync: typeof english.sync = {
  notLoadedHint: "ඔබේ ගිණුමට සම්බන්ධ වූ විට, එහි ඇති දේ මෙහි පෙනේවි.",
  saved: "ගිණුමේ සුරැකී ඇත",
  partlySaved: "ගිණුමේ සුරැකී ඇත්තේ කොටසක් පමණි",
  waiting: "යැවීමට ඉතිරිව ඇත",
  waitingForConnection: "අන්තර්ජාලය ලැබුණු විට යැවේ",
  waitingNotes_one: "සටහන් {{count}}ක්",
  waitingNotes_other: "සටහන් {{count}}ක්",
  waitingOthers_one: "වෙනස්කම් {{count}}ක්",
  waitingOthers_other: "වෙනස්කම් {{count}}ක්",
  refused_one: "වෙනස්කම් {{count}}ක් සුරැකුණේ මෙම දුරකථනයේ පමණි",
  refused_other: "වෙනස්කම් {{count}}ක් සුරැකුණේ මෙම දුරකථනයේ පමණි",
  lastToday: "අද {{time}}ට යාවත්කාලීන විය",
  lastOn: "{{date}} දින යාවත්කාලීන විය",
  never: "තවම යාවත්කාලීන වී නැත",
  now: "දැන් යාවත්කාලීන කරන්න",
  syncing: "යාවත්කාලීන වෙමින්",
};

export const deleteAccount: typeof english.deleteAccount = {
  title: "ගිණුම මකන්න",
  heading: "ගිණුම මැකීමට පෙර",
  goesTitle: "මැකී යන දේ",
  goes: "ඔබේ ගිණුමේ විස්තර, සටහන්, සාධු ලකුණු, ප්‍රියතම, දේශනා සහ පොත්වල නැවතුණු තැන්, ශ්‍රවණ සහ භාවනා වාර්තා, අඛණ්ඩ දින ගණන, සන්ධිස්ථාන සහ ප්‍රතිචාර.",
  staysTitle: "ඉතිරි වන දේ",
  stays: "ඔබේ සිතුවිලි සහ අදහස් “හිටපු සාමාජිකයෙක්” නමින් ඉතිරි වේ. බාගත කිරීම් මෙම දුරකථනයේ ඉතිරි වේ.",
  action: "මගේ ගිණුම මකන්න",
  keep: "ගිණුම තබාගන්න",
  question: "ඔබේ ගිණුම සදහටම මකන්නද?",
  cannotBeUndone: "මෙය ආපසු හැරවිය නොහැක.",
  confirm: "සදහටම මකන්න",
  done: "ඔබේ ගිණුම මකා ඇත. ඔබට දිගටම ධර්මය ශ්‍රවණය කළ හැක.",
};
