import bodhiPicture from "@savana/theme/art/scene-bodhi.png";
import Bodhi from "@savana/theme/art/scene-bodhi.svg";
import dawnPicture from "@savana/theme/art/scene-dawn.png";
import Dawn from "@savana/theme/art/scene-dawn.svg";
import forestPicture from "@savana/theme/art/scene-forest.png";
import Forest from "@savana/theme/art/scene-forest.svg";
import lampPicture from "@savana/theme/art/scene-lamp.png";
import Lamp from "@savana/theme/art/scene-lamp.svg";
import lotusPicture from "@savana/theme/art/scene-lotus.png";
import Lotus from "@savana/theme/art/scene-lotus.svg";
import moonPicture from "@savana/theme/art/scene-moon.png";
import Moon from "@savana/theme/art/scene-moon.svg";
import olaBookPicture from "@savana/theme/art/scene-ola-book.png";
import OlaBook from "@savana/theme/art/scene-ola-book.svg";

/** `Drawing` stays sharp at any size. `picture` is lighter in lists, and suits the lock screen. */
export const SCENES = {
  moon: { Drawing: Moon, picture: moonPicture, isDark: true },
  lotus: { Drawing: Lotus, picture: lotusPicture, isDark: false },
  forest: { Drawing: Forest, picture: forestPicture, isDark: false },
  bodhi: { Drawing: Bodhi, picture: bodhiPicture, isDark: false },
  lamp: { Drawing: Lamp, picture: lampPicture, isDark: true },
  dawn: { Drawing: Dawn, picture: dawnPicture, isDark: false },
  olaBook: { Drawing: OlaBook, picture: olaBookPicture, isDark: false },
};
