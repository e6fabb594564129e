import type { ReactElement, ReactNode } from "react";

interface PageHeaderProps {
  title: string;
  about?: ReactNode;
  /** The page's actions. */
  children?: ReactNode;
}

export function PageHeader({ title, about, children }: PageHeaderProps): ReactElement {
  return (
    <header className="flex min-w-0 grow flex-wrap items-center justify-between gap-3 pb-2">
      <title>{`${title} · Savana`}</title>
      <div className="min-w-0">
        <h1 className="font-display text-display font-bold">{title}</h1>
        {about && <div className="text-secondary text-muted">{about}</div>}
      </div>
      {children && <div className="flex flex-wrap gap-2 *:grow max-sm:w-full">{children}</div>}
    </header>
  );
}
