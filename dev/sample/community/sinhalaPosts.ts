import type { SamplePost } from "./samplePost";

export const SINHALA_POSTS: SamplePost[] = [
  {
    by: "laywoman",
    hoursAgo: 9,
    title: "අසල්වැසියාටත් මෙත් සිත",
    body: "කලක් අමනාපයෙන් සිටි අසල්වැසියාට සතියක් පුරා මෛත්‍රී වැඩුවා. අද උදේ වැට ළඟදී මුණගැසුණු විට මට ඉබේම සිනහවක් ආවා. මුලින්ම වෙනස් වී තිබුණේ මගේ සිතයි.",
    link: { talk: "The Gift of Loving-kindness", positionSec: 754 },
    reactions: { sadhu: 9, grateful: 2, inspired: 2 },
    comments: [
      { by: "layman", hoursAgo: 8, body: "සාධු! සාධු! ඔබේ පින අනුමෝදන් වෙමි." },
      {
        by: "mother",
        hoursAgo: 7,
        body: "අමනාප කෙනෙකු සිහි වන විට මට නම් තරහ එනවා. ඔබ පටන් ගත්තේ කොහොමද?",
        replies: [
          { by: "laywoman", hoursAgo: 6, body: "මුලින්ම මටම මෛත්‍රී කළා. සිත මෘදු වුණාට පසුවයි ඔහුව සිහි කළේ." },
        ],
      },
    ],
  },
  {
    by: "editor",
    hoursAgo: 44,
    title: "මේ සතියේ පුහුණුව",
    body: "කතා කිරීමට පෙර එක් හුස්මක් නවතින්න. කියන්නට යන දෙය සත්‍යද, ප්‍රයෝජනවත්ද, මේ ඊට සුදුසු වෙලාවද කියා බලන්න. ඔබේ අත්දැකීම් මෙහි බෙදාගන්න.",
    link: { talk: "Before You Speak" },
    reactions: { sadhu: 10, grateful: 3 },
    comments: [
      { by: "schoolTeacher", hoursAgo: 40, body: "ඉරිදා දහම් පාසලේ දරුවන් සමඟත් මෙය පුහුණු කරන්නම්." },
    ],
  },
  {
    by: "farmer",
    hoursAgo: 75,
    body: "පාන්දර කුඹුරට යන විට ගොයම් කොළ පුරා පිනි බිඳු. ආපසු එන විට එකක්වත් නැහැ. අවුරුදු හතළිහක් දැකපු දෙයක් වුණත්, එහි අනිත්‍යය දැක්කේ මේ දේශනාව ඇසුවාට පසුවයි.",
    link: { talk: "A Dewdrop at Sunrise", positionSec: 60 },
    reactions: { sadhu: 7, inspired: 4 },
  },
  {
    by: "mother",
    hoursAgo: 125,
    title: "පුංචි දුවගේ දානය",
    body: "දුව ඇගේ කෑම පෙට්ටියෙන් බාගයක් යෙහෙළියකට දීලා. බඩගිනි වුණේ නැද්ද කියා ඇසුවාම කිව්වේ හිත පිරිලා තිබුණා කියලයි. අද මට බණ කිව්වේ ඇයයි.",
    reactions: { sadhu: 6, grateful: 2, inspired: 4 },
    comments: [{ by: "volunteer", hoursAgo: 120, body: "කියවන විටත් සිත පැහැදුණා. සාධු!" }],
  },
  {
    by: "layman",
    hoursAgo: 195,
    body: "දැන් ඇස් දුර්වල නිසා පොත් කියවීම අපහසුයි. හැම සවසකම පහන දල්වා දේශනාවක් ශ්‍රවණය කරනවා. මේවා පටිගත කරන සැමට බොහෝ පින්.",
    reactions: { sadhu: 8, grateful: 4 },
  },
  {
    by: "listener",
    hoursAgo: 300,
    body: "දිනකට විනාඩි පහක් පමණයි භාවනා කරන්නේ. එය මදි යැයි සිතුණත්, කළය පිරෙන්නේ බිඳෙන් බිඳ බව දැන් තේරෙනවා.",
    link: { talk: "Drop by Drop" },
    reactions: { sadhu: 5, grateful: 1 },
  },
];
