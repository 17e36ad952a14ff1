import { createContext, type ReactNode, use, useLayoutEffect } from 'react';

export const SetSheetFooterContext = createContext<(footer: ReactNode) => void>(() => undefined);

/**
 * Pins `children` to the bottom of the enclosing sheet, for a form whose state is inside the sheet's
 * content. They render in the sheet's footer, outside the React contexts of that content.
 */
export function SheetFooter({ children }: { children: ReactNode }): null {
  const setFooter = use(SetSheetFooterContext);
  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [children, setFooter]);
  return null;
}
