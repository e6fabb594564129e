import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  Fragment,
  use,
  useEffect,
  useId,
  useState,
} from "react";

type Sheets = Record<string, ReactNode>;

const ChangeSheets = createContext<(change: (sheets: Sheets) => Sheets) => void>(() => undefined);

/** The library's own mock draws a sheet inside its screen, which is hidden while a sheet is open. */
export function BottomSheetModalProvider({ children }: PropsWithChildren): ReactNode {
  const [sheets, setSheets] = useState<Sheets>({});
  return (
    <ChangeSheets value={setSheets}>
      {children}
      {Object.entries(sheets).map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </ChangeSheets>
  );
}

export function BottomSheetModal({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const changeSheets = use(ChangeSheets);
  useEffect(() => {
    changeSheets((sheets) => ({ ...sheets, [id]: children }));
    return () => changeSheets((sheets) => ({ ...sheets, [id]: null }));
  }, [changeSheets, children, id]);
  return null;
}
