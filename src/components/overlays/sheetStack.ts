import { createContext, type Dispatch, type SetStateAction } from 'react';

interface SheetStack {
  /** Ids of the open sheets, the topmost last. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SheetStackContext = createContext<SheetStack>({
  sheetIds: [],
  setSheetIds: () => undefined,
});

/** The id of the enclosing sheet; `undefined` in a screen. */
export const SheetIdContext = createContext<string | undefined>(undefined);
