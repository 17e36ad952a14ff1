/** Path queries for the file stand-ins, which store a flat list of files and no directories. */

export function listChildNames(paths: Iterable<string>, directory: string): string[] {
  const prefix = directory && `${directory}/`;
  const childPaths = [...paths].filter((path) => path.startsWith(prefix));
  return [...new Set(childPaths.map((path) => path.slice(prefix.length).replace(/\/.*/, '')))];
}

export function listPathsAtOrUnder(paths: Iterable<string>, parentPath: string): string[] {
  return [...paths].filter((path) => path === parentPath || path.startsWith(`${parentPath}/`));
}
