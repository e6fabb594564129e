import type * as english from "../en/reader";

export const reader: typeof english.reader = {
  continueReading: "දිගටම කියවන්න",
  percentRead: "{{percent}}% කියවා ඇත",
  finished: "කියවා අවසන්",
  text: "පෙළ",
  end: "නිමි",
  contents: "පටුන",
  appearance: "අකුරු ප්‍රමාණය සහ පැහැය",
  smaller: "අකුරු කුඩා කරන්න",
  larger: "අකුරු විශාල කරන්න",
  sampleLetter: "අ",
  themes: { light: "සුදු", sepia: "පුස්කොළ", dark: "අඳුරු" },
  onlyIn: {
    si: "මෙය ඇත්තේ සිංහලෙන් පමණි.",
    en: "මෙය ඇත්තේ ඉංග්‍රීසියෙන් පමණි.",
  },
  offers: {
    jump: "කියවමින් සිටි තැනට ({{percent}}%)",
    otherPhone: "අනෙක් දුරකථනයේ නැවතුණු තැනට ({{percent}}%)",
  },
  corrected: "මෙම පොත සංශෝධනය කර ඇත.",
  keepThisVersion: "මෙම පිටපතම දිගටම කියවන්න",
  cannotOpenLink: "එම සබැඳිය විවෘත කළ හැකි යෙදුමක් මෙම දුරකථනයේ නැත.",
  goneHint: "පුස්තකාලයේ කියවීමට තවත් පොත් සහ ලිපි ඇත.",
};
