import type * as english from "../en/background";

export const downloadOutlook: typeof english.downloadOutlook = {
  open: "බාගත වන තුරු තිරය දැල්වී පවතී",
  playing: "මෙය වාදනය වන තුරු, තිරය නිවුණත් බාගත වේ",
  waiting: "සවන විවෘත නම්, ජාලය ලැබුණු විගස බාගත වේ",
  otherwise: "නැතිනම් පැය ගණනක්, හෝ සවන විවෘත කරන තුරු, ප්‍රමාද විය හැක.",
};

export const news: typeof english.news = {
  title: "දැනුම්දීම්",
  channel: "අලුත් තොරතුරු",
  hint: "මේවා නිහඬයි. රාත්‍රී 9 සිට උදේ 7 දක්වා නොලැබේ. අලුත් දේ සොයන වේලාව දුරකථනය තීරණය කරන නිසා පැය කිහිපයක් ප්‍රමාද විය හැක.",
  cannotShow: "මෙම දුරකථනයෙන් තවම දැනුම් දිය නොහැක",
  replies: { name: "ඔබට ලැබෙන පිළිතුරු", headline: "ප්‍රජාවේ අලුත් පිළිතුරක් ඇත" },
  days: { name: "හෙට ආරාමයේ වැඩසටහන", headline: "{{date}}: {{title}}" },
  talks: { name: "අලුත් දේශනා", headline: "අලුත් දේශනාවක්: {{title}}", several: "අලුත් දේශනා පළ වී ඇත" },
  offer: {
    title: "පිළිතුරක් ලැබුණු විට ඔබට දන්වන්නද?",
    message: "දැනුම්දීම නිහඬයි, රාත්‍රියේ නොලැබේ, කිසිවෙකුගේ වචන එහි නොපෙන්වයි. සැකසුම්වලින් මෙය වෙනස් කළ හැක.",
    confirmLabel: "ඔව්, දන්වන්න",
    cancelLabel: "එපා, ස්තුතියි",
  },
};
