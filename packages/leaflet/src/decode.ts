import Encoding from "encoding-japanese";

import { LEAFLET_LIMITS, type RefusalCode } from "./leaflet";

/** Tested on the first bytes, read as Latin-1. */
const FILE_KINDS: [RegExp, RefusalCode][] = [
  [/^\s*%PDF-/, "pdf"],
  [/^(\x89PNG|\xFF\xD8\xFF|GIF8[79]a|RIFF[^]{4}WEBP|II\*\0|MM\0\*|BM[^]{4}\0{4})/, "picture"],
  [/^\0[^]{3}ftyp(hei|hev|mif|msf|avi)/, "picture"],
  // A page saved as one file with its pictures: MHTML, or Safari's web archive.
  [/^(?:(?:From|MIME-Version):[^]*multipart\/related|bplist)/, "binary"],
  [/^PK\x03\x04[^]*word\//, "binary"],
  [/^(PK\x03\x04|\xD0\xCF\x11\xE0)/, "workbook"],
];
const HEAD_LENGTH = 2000;

function byteLength(input: string | Uint8Array): number {
  if (typeof input !== "string" || input.length > LEAFLET_LIMITS.bytes) return input.length;
  let bytes = 0;
  for (let at = 0; at < input.length; at += 1) {
    const unit = input.charCodeAt(at);
    const isSurrogate = unit >= 0xd800 && unit <= 0xdfff;
    bytes += unit < 0x80 ? 1 : unit < 0x800 || isSurrogate ? 2 : 3;
  }
  return bytes;
}

const LINE_FEED = 0x0a;

/** A calendar may fold a line inside a character. Empty lines after it keep the lines' numbers. */
function unfolded(bytes: Uint8Array): Uint8Array {
  const kept: number[] = [];
  let folds = 0;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at] as number;
    if (byte === LINE_FEED && (bytes[at + 1] === 0x20 || bytes[at + 1] === 0x09)) {
      if (kept.at(-1) === 0x0d) kept.pop();
      folds += 1;
      at += 1;
      continue;
    }
    kept.push(byte);
    for (; byte === LINE_FEED && folds > 0; folds -= 1) kept.push(LINE_FEED);
  }
  return Uint8Array.from(kept);
}

function textOf(bytes: Uint8Array): string | null {
  const from = Encoding.detect(bytes, ["UTF16", "UTF8", "SJIS", "EUCJP"]);
  return from ? Encoding.convert(bytes, { from, to: "UNICODE", type: "string" }) : null;
}

/** Hand-edited files have a stray control character or two. */
function isBinary(text: string): boolean {
  const controls = text.match(/[\x01-\x08\x0E-\x1F]/g) ?? [];
  return text.includes("\0") || controls.length > 2 + text.length / 100;
}

/** The input as text with "\n" line ends, or why it is turned down. */
export function decode(input: string | Uint8Array): { text: string } | { refusal: RefusalCode } {
  const start = input.slice(0, HEAD_LENGTH);
  const head = typeof start === "string" ? start : String.fromCharCode(...start);
  // The kind comes before the size: a smaller photograph would be turned down too.
  const kind = FILE_KINDS.find(([signature]) => signature.test(head));
  if (kind) return { refusal: kind[1] };
  if (byteLength(input) > LEAFLET_LIMITS.bytes) return { refusal: "too_large" };
  if (input.length === 0) return { refusal: "empty" };

  const text =
    typeof input === "string"
      ? input
      : textOf(/BEGIN:VCALENDAR/i.test(head) ? unfolded(input) : input);
  if (text === null || isBinary(text)) return { refusal: "binary" };
  if (text.trim() === "") return { refusal: "empty" };
  return { text: text.replace(/^\uFEFF+/, "").replace(/\r\n?/g, "\n") };
}
