// Writes small PDFs by hand. They name a standard Japanese font and embed none, so no font is needed.
import { deflateSync } from "node:zlib";

/** Red, green and blue from 0 to 1, as a PDF writes them. */
type Colour = string;

type TextOptions = {
  align?: "left" | "centre" | "right";
  spacing?: number;
  colour?: Colour;
  isInvisible?: boolean;
};

const textWidth = (text: string, size: number, spacing = 0): number =>
  [...text].reduce(
    (sum, letter) => sum + ((letter < "\x80" ? 0.5 : 1) + spacing) * size,
    -spacing * size,
  );

/** Positions are in points from the top left corner. */
export class Paper {
  readonly commands: string[] = [];

  /** `turns` lays the drawing on its side, and `rotate` tells a viewer to turn the page. */
  constructor(
    readonly width = 842,
    readonly height = 1190,
    readonly posture: { turns?: number; rotate?: number } = {},
  ) {}

  text(text: string, x: number, top: number, size: number, options: TextOptions = {}): this {
    const { align = "left", spacing = 0, colour = "0 0 0", isInvisible } = options;
    const left = x - { left: 0, centre: 0.5, right: 1 }[align] * textWidth(text, size, spacing);
    const codes = Buffer.from(text, "utf16le").swap16().toString("hex");
    const place = `${left.toFixed(2)} ${(this.height - top - 0.88 * size).toFixed(2)} Td`;
    const style = `${size.toFixed(2)} Tf ${(spacing * size).toFixed(2)} Tc ${isInvisible ? 3 : 0} Tr`;
    this.commands.push(`${colour} rg BT /F ${style} ${place} <${codes}> Tj ET`);
    return this;
  }

  verticalText(text: string, middle: number, top: number, size: number): this {
    [...text].forEach((letter, at) =>
      this.text(letter, middle, top + at * size * 1.05, size, { align: "centre" }),
    );
    return this;
  }

  fill(x: number, top: number, width: number, height: number, colour: Colour): this {
    this.commands.push(`${colour} rg ${this.rectangle(x, top, width, height)} f`);
    return this;
  }

  frame(x: number, top: number, width: number, height: number): this {
    this.commands.push(`0.6 w ${this.rectangle(x, top, width, height)} S`);
    return this;
  }

  private rectangle(x: number, top: number, width: number, height: number): string {
    return `${[x, this.height - top - height, width, height].map((value) => value.toFixed(2)).join(" ")} re`;
  }
}

const FONT = `<< /Type /Font /Subtype /Type0 /BaseFont /HeiseiKakuGo-W5 /Encoding /UniJIS-UCS2-HW-H
  /DescendantFonts [<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiKakuGo-W5 /W [231 389 500 631 631 500]
  /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
  /FontDescriptor << /Type /FontDescriptor /FontName /HeiseiKakuGo-W5 /Flags 4 /ItalicAngle 0
  /FontBBox [0 -120 1000 880] /Ascent 880 /Descent -120 /CapHeight 700 /StemV 80 >> >>] >>`;

/** `scale` shrinks the pages with all that is on them. */
type FileOptions = { isLocked?: boolean; isCompressed?: boolean; scale?: number };

function pageObjects(
  { width, height, posture, commands }: Paper,
  number: number,
  { isCompressed = true, scale = 1 }: FileOptions,
): string[] {
  const { turns = 0, rotate = 0 } = posture;
  const matrix = [
    "1 0 0 1 0 0",
    `0 1 -1 0 ${height} 0`,
    `-1 0 0 -1 ${width} ${height}`,
    `0 -1 1 0 0 ${width}`,
  ][turns];
  const size = (turns % 2 === 0 ? [width, height] : [height, width])
    .map((side) => side * scale)
    .join(" ");
  const content = `${scale} 0 0 ${scale} 0 0 cm ${matrix} cm\n${commands.join("\n")}`;
  const stream = isCompressed ? deflateSync(content).toString("latin1") : content;
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${size}] /Rotate ${rotate}
      /Resources << /Font << /F 3 0 R >> >> /Contents ${number + 1} 0 R >>`,
    `<< /Length ${stream.length} ${isCompressed ? "/Filter /FlateDecode" : ""} >>\nstream\n${stream}\nendstream`,
  ];
}

/** No password opens it. */
const LOCK = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -1 /O <${"01".repeat(32)}> /U <${"02".repeat(32)}> >>`;

export function writePdf(papers: Paper[], options: FileOptions = {}): Buffer<ArrayBuffer> {
  const numberOf = (at: number): number => 4 + 2 * at;
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Count ${papers.length} /Kids [${papers.map((_, at) => `${numberOf(at)} 0 R`).join(" ")}] >>`,
    FONT,
    ...papers.flatMap((paper, at) => pageObjects(paper, numberOf(at), options)),
  ];
  let file = "%PDF-1.4\n";
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [at, object] of objects.entries()) {
    table += `${String(file.length).padStart(10, "0")} 00000 n \n`;
    file += `${at + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${options.isLocked ? LOCK : ""} >>`;
  return Buffer.from(`${file}${table}${trailer}\nstartxref\n${file.length}\n%%EOF\n`, "latin1");
}
