import {
  mdiAccountGroup,
  mdiCalendarText,
  mdiHeadphones,
  mdiTagMultiple,
  mdiUpload,
  mdiWeatherNight,
} from "@mdi/js";
import clsx from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link, useLocation } from "react-router";
import { useUploadsLeft } from "../../stores/uploads";
import { Badge } from "../common/Badge";
import { Icon } from "../common/Icon";

const PAGES = [
  { name: "library", path: "/", icon: mdiHeadphones },
  { name: "quotes", path: "/quotes", icon: mdiCalendarText },
  { name: "days", path: "/days", icon: mdiWeatherNight },
  { name: "names", path: "/names", icon: mdiTagMultiple },
  { name: "members", path: "/members", icon: mdiAccountGroup },
] as const;

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const current = PAGES.findLast(({ path }) => pathname.startsWith(path));
  const uploadsLeft = useUploadsLeft();

  return (
    <nav
      aria-label={t("frame.pages")}
      className="grid grid-cols-3 gap-1 min-[380px]:grid-cols-[repeat(5,auto)] lg:grid-cols-1"
    >
      {PAGES.map((page) => (
        <Link
          key={page.name}
          to={page.path}
          aria-current={page === current ? "page" : undefined}
          className={clsx(
            "flex min-h-target min-w-target flex-col items-center rounded-control py-1.5 text-caption transition-colors active:brightness-95",
            "lg:flex-row lg:gap-3 lg:px-3 lg:text-body",
            page === current ? "bg-soft font-semibold" : "text-muted hover:bg-grouped",
          )}
        >
          <Icon
            path={page.icon}
            size={24}
            className={page === current ? "text-accentIcon" : "text-idle"}
          />
          {t(`frame.${page.name}`)}
        </Link>
      ))}
      {uploadsLeft > 0 && (
        <p className="col-span-full px-2 py-1">
          <Badge tone="accent" icon={mdiUpload}>
            {t("frame.uploadsLeft", { count: uploadsLeft })}
          </Badge>
        </p>
      )}
    </nav>
  );
}
