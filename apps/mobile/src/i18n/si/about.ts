import type * as english from "../en/about";

export const about: typeof english.about = {
  thisApp: "මෙම යෙදුම",
  title: "සවන ගැන",
  version: "අනුවාදය {{version}}",
  description:
    "ඔබේ දෛනික පුහුණුව සඳහා ආරාමයේ ධර්ම දේශනා, මඟපෙන්වීම් සහිත භාවනා සහ දහම් පොත් සවන ඔබ වෙත ගෙන එයි.",
  noMailApp: "මෙම දුරකථනයේ වි-තැපැල් යෙදුමක් නැත.",
  sinhalaWording: "මෙහි සිංහල වචනයක් වැරදි හෝ අපැහැදිලි බව පෙනේ නම්, කරුණාකර අපට ලියා දන්වන්න.",
};

export const licences: typeof english.licences = {
  title: "බලපත්‍ර",
  thanks: "සවන ගොඩනැඟී ඇත්තේ අන් අය නොමිලේ බෙදාදුන් නිර්මාණ මතය. ඒ සැමට අපගේ ස්තුතිය.",
  fonts: "අකුරු",
  libraries: "මෘදුකාංග",
};

export const recovery: typeof english.recovery = {
  screen: {
    title: "යම් දෝෂයක් ඇති විය",
    message: "මෙය ඔබේ වරදක් නොවේ. ඔබේ සටහන් සහ දේශනාවල ඔබ නැවතුණු තැන් සුරැකී ඇත.",
    action: "ඉදිරියට",
  },
  start: {
    title: "සවන විවෘත කළ නොහැකි විය",
    message: "නැවතත් මෙසේ වුවහොත්, කරුණාකර දුරකථනයේ ඉඩ ටිකක් නිදහස් කර එය යළි පණගන්වන්න.",
    action: "නැවත උත්සාහ කරන්න",
  },
};
