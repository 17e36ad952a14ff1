/**
 * Returns the edit distances from `token` to every prefix of `term`, indexed by prefix length, or
 * `undefined` as soon as all exceed `maxDistance`. Swapping two adjacent letters is one edit.
 */
export function calculatePrefixDistances(
  token: string,
  term: string,
  maxDistance: number,
): number[] | undefined {
  const columnCount = Math.min(term.length, token.length + maxDistance) + 1;
  let olderRow: number[] = [];
  let previousRow: number[] = [];
  for (let column = 0; column < columnCount; column++) previousRow.push(column);

  for (let row = 1; row <= token.length; row++) {
    const currentRow = [row];
    let rowMinimum = row;
    for (let column = 1; column < columnCount; column++) {
      let distance = previousRow[column - 1]!;
      if (token[row - 1] !== term[column - 1]) {
        const isSwap = token[row - 1] === term[column - 2] && token[row - 2] === term[column - 1];
        if (isSwap) distance = Math.min(distance, olderRow[column - 2]!);
        distance = Math.min(distance, previousRow[column]!, currentRow[column - 1]!) + 1;
      }
      currentRow.push(distance);
      if (distance < rowMinimum) rowMinimum = distance;
    }
    if (rowMinimum > maxDistance) return undefined;
    olderRow = previousRow;
    previousRow = currentRow;
  }
  return previousRow;
}
