import type { Paper } from "./write-pdf";

export const FROM_ABOVE = "(merged with the cell above)";
export const FROM_LEFT = "(merged with the cell to the left)";

/** A cell's text is wrapped to its width. One that starts with "↓" is set vertically. */
export function drawTable(paper: Paper, rows: string[][], options = {}) {
  const { x = 30, top = 120, size = 9, width = 70, height = 34, headerHeight = height } = options;
  const { align = "centre", isRuled = true } = options;
  const topOf = (row) => top + (row === 0 ? 0 : headerHeight + (row - 1) * height);
  for (const [row, cells] of rows.entries()) {
    for (const [column, text] of cells.entries()) {
      if (text === FROM_ABOVE || text === FROM_LEFT) continue;
      let across = 1;
      let down = 1;
      while (cells[column + across] === FROM_LEFT) across += 1;
      while (rows[row + down]?.[column] === FROM_ABOVE) down += 1;
      const left = x + column * width;
      const middle = left + (across * width) / 2;
      if (isRuled) paper.frame(left, topOf(row), across * width, topOf(row + down) - topOf(row));
      if (text.startsWith("↓")) {
        paper.verticalText(text.slice(1), middle, topOf(row) + 3, size);
        continue;
      }
      const lines =
        text.match(new RegExp(`.{1,${Math.floor((across * width - 4) / size)}}`, "g")) ?? [];
      const first = (topOf(row) + topOf(row + down) - lines.length * size * 1.15) / 2;
      lines.forEach((line, at) =>
        paper.text(line, align === "left" ? left + 2 : middle, first + at * size * 1.15, size, {
          align,
        }),
      );
    }
  }
  return paper;
}
