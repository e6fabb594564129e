import type * as english from "../en/common";

export const common: typeof english.common = {
  back: "ආපසු",
  close: "වසන්න",
  cancel: "අවලංගු කරන්න",
  continue: "ඉදිරියට",
  done: "හරි",
  save: "සුරකින්න",
  edit: "සංස්කරණය",
  delete: "මකන්න",
  share: "බෙදාගන්න",
  more: "තවත් විකල්ප",
  retry: "නැවත උත්සාහ කරන්න",
  loading: "පූරණය වෙමින්",
  clearSearch: "සෙවුම හිස් කරන්න",
  seeAll: "{{title}}: සියල්ල බලන්න",
  offline: "අන්තර්ජාලය නැත",
  serverDown: "සවනට දැන් පිළිතුරු දිය නොහැක",
  minutes: "විනාඩි {{count}}",
  minutesLeft: "තව විනාඩි {{count}}",
};

export const errors: typeof english.errors = {
  title: "මෙය ලබාගත නොහැකි විය",
  unknown: "යම් වරදක් සිදු විය. කරුණාකර නැවත උත්සාහ කරන්න.",
  unreachable: "දැන් සම්බන්ධතාවක් නැත. මඳ වේලාවකින් නැවත උත්සාහ කරන්න.",
  unavailable: "සවනට දැන් පිළිතුරු දිය නොහැක. මඳ වේලාවකින් නැවත උත්සාහ කරන්න.",
  timeout: "සම්බන්ධතාව ඉතා මන්දගාමීයි. කරුණාකර නැවත උත්සාහ කරන්න.",
  unauthorized: "කරුණාකර පළමුව පිවිසෙන්න.",
  forbidden: "ඔබේ ගිණුමෙන් මෙය කළ නොහැක.",
  not_found: "මෙය තවදුරටත් ලබාගත නොහැක.",
  invalid_input: "කරුණාකර ඔබ ඇතුළත් කළ දේ නැවත බලන්න.",
  name_taken: "මෙම නම වෙන් කර ඇත. කරුණාකර වෙනත් නමක් තෝරන්න.",
  too_large: "මෙය යැවීමට නොහැකි තරම් විශාලයි.",
  wait_one: "කරුණාකර විනාඩි {{count}}කින් නැවත උත්සාහ කරන්න.",
  wait_other: "කරුණාකර විනාඩි {{count}}කින් නැවත උත්සාහ කරන්න.",
  couldNotSave: "ඔබේ දුරකථනයේ මෙය සුරැකිය නොහැකි විය. කරුණාකර ඉඩ ටිකක් නිදහස් කරන්න.",
};

export const fields: typeof english.fields = {
  required: "කරුණාකර මෙය පුරවන්න.",
  too_short: "කරුණාකර අවම වශයෙන් අකුරු {{min}}ක් ලියන්න.",
  too_long: "කරුණාකර අකුරු {{max}}කට සීමා කරන්න.",
  invalid: "මෙය නිවැරදි නැති බව පෙනේ. කරුණාකර නැවත බලන්න.",
};

export const tabs: typeof english.tabs = {
  Home: "මුල් පිටුව",
  Library: "පුස්තකාලය",
  Meditate: "භාවනා",
  Community: "ප්‍රජාව",
  Me: "මම",
  withNews: "{{tab}}, අලුත් දෙයක් ඇත",
};
