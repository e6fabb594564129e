import type * as english from "../en/sadhu";

export const sadhu: typeof english.sadhu = {
  say: "සාධු",
  sayHere: "මේ මොහොතට සාධු කියන්න",
  saidAt: "ඔබ {{time}} හි සාධු කීවා",
  count_one: "සාධු {{count}}",
  count_other: "සාධු {{count}}",
  options: "{{time}} හි සාධුකාරයේ විකල්ප",
  turnIntoNote: "සටහනක් බවට හරවන්න",
  remove: "මෙම සාධුකාරය ඉවත් කරන්න",
  removed: "සාධුකාරය ඉවත් කළා",
  bars: "ශ්‍රාවකයන් වැඩිපුරම සාධු කීවේ {{time}} අසලදීය",
  reflectionAt: "{{time}} ගැන සිතුවිල්ලක්: {{text}}",
  noReflectionHere: "මේ මොහොත ගැන තවම සිතුවිලි නැත",
  newestFirst: "අලුත්ම",
  byMoment: "මොහොත අනුව",
  showOthers: "එක්ව ශ්‍රවණය",
  showOthersHint: "දේශනාව අතරතුර අන් අය සාධු කී තැන් සහ ඔවුන්ගේ සිතුවිලි පෙන්වන්න.",
};
