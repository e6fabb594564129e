import { mdiBookOpenPageVariant, mdiPencil, mdiTable } from "@mdi/js";
import { newRecordingSchema } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router";
import { CatalogueDialog } from "../components/catalogue/CatalogueDialog";
import { ErrorAlert } from "../components/common/Alert";
import { Button } from "../components/common/Button";
import { PageHeader } from "../components/common/PageHeader";
import { ItemList } from "../components/library/ItemList";
import { DropZone } from "../components/uploads/DropZone";
import { UploadsCard } from "../components/uploads/UploadsCard";
import { useFilters } from "../hooks/useFilters";
import { createDraft } from "../services/api/itemsApi";

export function LibraryPage(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { filters } = useFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const creation = useMutation({
    mutationFn: createDraft,
    onSuccess: (draft) => navigate(`/items/${draft.id}`),
  });
  const common = { variant: "soft", disabled: creation.isPending } as const;

  return (
    <>
      <PageHeader title={t("frame.library")}>
        <Button {...common} icon={mdiPencil} onClick={() => creation.mutate("article")}>
          {t("library.newArticle")}
        </Button>
        <Button {...common} icon={mdiBookOpenPageVariant} onClick={() => creation.mutate("book")}>
          {t("library.newBook")}
        </Button>
        <Button variant="soft" icon={mdiTable} onClick={() => setIsSheetOpen(true)}>
          {t("catalogue.open")}
        </Button>
      </PageHeader>
      <ErrorAlert error={creation.error} />
      <DropZone kind={newRecordingSchema.shape.kind.safeParse(filters.kind).data ?? "talk"} />
      <UploadsCard />
      <ItemList />
      {isSheetOpen && <CatalogueDialog onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
