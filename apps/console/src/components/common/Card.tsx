import clsx from "clsx";
import type { ReactElement, ReactNode } from "react";

interface CardProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ title, className, children }: CardProps): ReactElement {
  return (
    <section
      className={clsx("space-y-4 rounded-card bg-surface p-4 shadow-card sm:p-gutter", className)}
    >
      {title && <h2 className="font-display text-heading font-bold">{title}</h2>}
      {children}
    </section>
  );
}
