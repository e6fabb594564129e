import { useEffect, useEffectEvent, useState } from "react";
import { droppedFiles } from "../services/files/recordings";

function holdsFiles({ dataTransfer }: DragEvent): boolean {
  return dataTransfer?.types.includes("Files") ?? false;
}

/** Otherwise the browser leaves the console to show a file that is dropped on it. */
export function preventOpeningDroppedFiles(): void {
  for (const type of ["dragover", "drop"] as const) {
    window.addEventListener(type, (event) => {
      if (holdsFiles(event)) event.preventDefault();
    });
  }
}

/** Takes files dropped anywhere in the window. Returns whether some are being held over it. */
export function useDroppedFiles(onFiles: (files: File[]) => void): boolean {
  const [isHolding, setIsHolding] = useState(false);

  const follow = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer || !holdsFiles(event)) return;
    setIsHolding(event.type === "dragover");
    if (event.type === "drop") void droppedFiles(event.dataTransfer).then(onFiles);
  });

  useEffect(() => {
    const listening = new AbortController();
    for (const type of ["dragover", "dragleave", "drop"] as const) {
      window.addEventListener(type, (event) => follow(event), { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);

  return isHolding;
}
