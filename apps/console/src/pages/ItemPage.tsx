import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLocation, useParams } from "react-router";
import { BackLink } from "../components/common/BackLink";
import { Loaded } from "../components/common/Loaded";
import { ItemForm } from "../components/item/ItemForm";
import { useItem, useUnsavedWork } from "../hooks/useItems";

export function ItemPage(): ReactElement {
  const { t } = useTranslation();
  const { id = "" } = useParams();
  // The library's filters stay in the address, so that Back returns to the same list.
  const { search } = useLocation();
  const item = useItem(id);
  const unsaved = useUnsavedWork(id);

  return (
    <>
      <BackLink to={{ pathname: "/", search }} text={t("item.back")} />
      <Loaded query={item}>
        {(loaded) =>
          unsaved.isFetched && <ItemForm key={id} item={loaded} unsaved={unsaved.data} />
        }
      </Loaded>
    </>
  );
}
