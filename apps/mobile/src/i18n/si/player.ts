import type * as english from "../en/player";

export const player: typeof english.player = {
  play: "ශ්‍රවණය කරන්න",
  pause: "විරාමය",
  skipBack: "තත්පර 15ක් පසුපසට",
  skipForward: "තත්පර 15ක් ඉදිරියට",
  open: "වාදකය විවෘත කරන්න: {{title}}",
  close: "වාදකය වසන්න",
  position: "දේශනාවේ ස්ථානය",
  positionOf: "{{duration}} න් {{position}}",
  speed: "වාදන වේගය",
  speedNow: "වාදන වේගය: {{speed}}×",
  buffering: "පූරණය වෙමින්…",
  cannotPlay: "දැන් වාදනය කළ නොහැක",
  cannotPlayHint: "ඔබ නැවතුණු තැන සුරැකී ඇත.",
  about: "විස්තරය",
  noDescription: "මෙම දේශනාවට විස්තරයක් නැත.",
};
