import type { SceneName } from "@savana/core";
import bodhi from "@savana/theme/art/scene-bodhi.svg";
import dawn from "@savana/theme/art/scene-dawn.svg";
import forest from "@savana/theme/art/scene-forest.svg";
import lamp from "@savana/theme/art/scene-lamp.svg";
import lotus from "@savana/theme/art/scene-lotus.svg";
import moon from "@savana/theme/art/scene-moon.svg";
import olaBook from "@savana/theme/art/scene-ola-book.svg";
import clsx from "clsx";
import type { ReactElement } from "react";

const DRAWINGS: Record<SceneName, string> = { bodhi, dawn, forest, lamp, lotus, moon, olaBook };

interface SceneProps {
  name: SceneName;
  /** Shown in the drawing's place. */
  coverUrl?: string | null;
  className: string;
}

export function Scene({ name, coverUrl, className }: SceneProps): ReactElement {
  return (
    <img
      src={coverUrl ?? DRAWINGS[name]}
      alt=""
      loading="lazy"
      draggable={false}
      className={clsx("shrink-0 bg-soft object-cover", className)}
    />
  );
}
