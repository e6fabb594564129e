import type { SceneName } from "@savana/core";
import type { ReactElement, ReactNode } from "react";
import { Scene } from "./Scene";

interface EmptyStateProps {
  scene: SceneName;
  title?: string;
  text: string;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({ scene, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <div className="mx-auto flex max-w-sm flex-col items-center gap-2 py-10 text-center">
      <Scene name={scene} className="mb-2 size-32 rounded-full" />
      {title && <h2 className="font-display text-heading font-bold">{title}</h2>}
      <p className="mb-2 text-muted">{text}</p>
      {children}
    </div>
  );
}
