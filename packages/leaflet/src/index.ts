export {
  type District,
  LEAFLET_LIMITS,
  type Leaflet,
  type LeafletContext,
  type LeafletType,
  PDF_LIMITS,
  PDF_REFUSAL_CODES,
  type Problem,
  type ProblemCode,
  REFUSAL_CODES,
  type RefusalCode,
  type Span,
  type TypeDraft,
  type UnfinishedRule,
} from "./leaflet";
export { readLeaflet } from "./read-leaflet";
export { writeLeaflet } from "./sharing/write-leaflet";
