const MIN_LABEL_SPACING = 40;

/** Thins out labels that would overlap, counting from the last column so that the newest one keeps its label. */
export function isLabelVisible(index: number, columnCount: number, width: number): boolean {
  const step = Math.ceil((MIN_LABEL_SPACING * columnCount) / width);
  return (columnCount - 1 - index) % step === 0;
}
