import "./zodConfig";
import "./styles.css";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { App } from "./App";
import { preventOpeningDroppedFiles } from "./hooks/useDroppedFiles";
import { startTranslations } from "./i18n";
import { followOtherTabs } from "./stores/session";
import { warnBeforeLeavingUploads } from "./stores/uploads";

await startTranslations();
followOtherTabs();
warnBeforeLeavingUploads();
preventOpeningDroppedFiles();

createRoot(document.getElementById("root") as HTMLElement).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
