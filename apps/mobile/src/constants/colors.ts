import colors from "@savana/theme/colors.json";

export { colors };
export type ColorName = keyof typeof colors;

export const CARD_SHADOW = { boxShadow: `0 2px 10px ${colors.ink}14` };
