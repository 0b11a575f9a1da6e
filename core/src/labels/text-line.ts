/** The middle of one printed character, in pixels of a page turned so that its text runs left to right. */
export interface Glyph {
  x: number;
  y: number;
  confidence: number;
}

/** One run of text as an OCR engine found it, with a glyph for each UTF-16 unit of `text`. */
export interface TextLine {
  text: string;
  glyphs: Glyph[];
  height: number;
}
