import { useEffect, useState } from 'react';

import { useServices } from '../ServicesContext';

/** Returns the URI of a stored file, or `undefined` while it resolves or when it is absent. */
export function useFileUri(path: string | undefined): string | undefined {
  const { fileStorage, crashReporter } = useServices();
  const [resolved, setResolved] = useState<{ path: string; uri: string }>();

  useEffect(() => {
    if (path === undefined) return;
    let isCurrent = true;
    async function resolveUri(filePath: string): Promise<void> {
      if (!(await fileStorage.exists(filePath))) return;
      const uri = await fileStorage.getUri(filePath);
      if (isCurrent) setResolved({ path: filePath, uri });
    }
    resolveUri(path).catch((error: unknown) => crashReporter.recordError(error));
    return () => {
      isCurrent = false;
    };
  }, [path, fileStorage, crashReporter]);

  return resolved?.path === path ? resolved?.uri : undefined;
}
