import { type ReactElement, type ReactNode, useState } from 'react';

import { type AddFoodRequest, OpenAddFoodContext } from './addFoodRequest';

/** Wraps the tabs, and stays mounted for as long as a member with a profile is signed in. */
export function MemberShell({ children }: { children: ReactNode }): ReactElement {
  const [, setAddFoodRequest] = useState<AddFoodRequest | null>(null);
  return <OpenAddFoodContext value={setAddFoodRequest}>{children}</OpenAddFoodContext>;
}
