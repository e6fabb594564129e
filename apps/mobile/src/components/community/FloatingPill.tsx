import type { ReactNode } from "react";
import { Button, type ButtonProps } from "../common/Button";
import { CompactView } from "../common/CompactView";

/** A round button over a list. `className` says where it floats. */
export function FloatingPill({ className, ...button }: ButtonProps): ReactNode {
  return (
    <CompactView className={`absolute overflow-hidden rounded-full bg-accent px-1 ${className}`}>
      <Button size="small" {...button} />
    </CompactView>
  );
}
