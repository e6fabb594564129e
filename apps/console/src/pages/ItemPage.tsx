import { mdiChevronLeft } from "@mdi/js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link, useLocation, useParams } from "react-router";
import { Icon } from "../components/common/Icon";
import { Loaded } from "../components/common/Loaded";
import { ItemForm } from "../components/item/ItemForm";
import { useItem, useUnsavedWork } from "../hooks/useItems";

export function ItemPage(): ReactElement {
  const { t } = useTranslation();
  const { id = "" } = useParams();
  // The library's filters come along in the address, to be handed back.
  const { search } = useLocation();
  const item = useItem(id);
  const unsaved = useUnsavedWork(id);

  return (
    <>
      <Link
        to={{ pathname: "/", search }}
        className="-mb-3 -ml-2 -mt-4 inline-flex min-h-target items-center rounded-control pr-3 text-secondary font-semibold text-accentText hover:underline"
      >
        <Icon path={mdiChevronLeft} />
        {t("item.back")}
      </Link>
      <Loaded query={item}>
        {(loaded) =>
          unsaved.isFetched && <ItemForm key={id} item={loaded} unsaved={unsaved.data} />
        }
      </Loaded>
    </>
  );
}
