import { mdiCheckCircle } from "@mdi/js";
import { type ReactElement, useEffect } from "react";
import { useToast } from "../../stores/toast";
import { Icon } from "../common/Icon";

const SHOWN_MS = 4000;

export function Toast(): ReactElement {
  const { toast } = useToast();

  useEffect(() => {
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <div
      role="status"
      className="pointer-events-none fixed inset-x-4 top-4 z-30 flex justify-center"
    >
      {toast && (
        <p className="flex items-center gap-2 rounded-control bg-ink px-5 py-3 text-surface shadow-raised">
          <Icon path={mdiCheckCircle} className="text-accent" />
          {toast.text}
        </p>
      )}
    </div>
  );
}
