import bell from "../../assets/bells/bell.mp3";
import closing from "../../assets/bells/closing.mp3";
import quiet from "../../assets/bells/quiet.mp3";
import single from "../../assets/bells/single.mp3";

/** The three blocks of a sitting, and the single bell that is rung outside one. */
export const BELLS = { bell, quiet, closing, single };
