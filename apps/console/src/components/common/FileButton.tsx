import { type ChangeEvent, type ReactElement, useRef } from "react";
import { Button, type ButtonProps } from "./Button";

interface FileButtonProps extends ButtonProps {
  accept: string;
  multiple?: boolean;
  onFiles: (files: [File, ...File[]]) => void;
}

export function FileButton({ accept, multiple, onFiles, ...rest }: FileButtonProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);

  function takeFiles({ target }: ChangeEvent<HTMLInputElement>): void {
    const [first, ...others] = target.files ?? [];
    // Otherwise the same file, corrected and chosen again, would be ignored.
    target.value = "";
    if (first) onFiles([first, ...others]);
  }

  return (
    <>
      <Button {...rest} onClick={() => input.current?.click()} />
      <input
        ref={input}
        type="file"
        hidden
        accept={accept}
        multiple={multiple}
        onChange={takeFiles}
      />
    </>
  );
}
