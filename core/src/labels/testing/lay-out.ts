const CHARACTER = { width: 10, height: 20, pitch: 26 };

/** The cells of text drawn in fixed width, which two or more spaces separate. */
export const cellsOf = (text) =>
  text
    .split('\n')
    .flatMap((row, line) =>
      [...row.matchAll(/\S+( \S+)*/g)].map(({ 0: cell, index }) => ({ cell, line, column: index })),
    );

/** What a flawless OCR engine would make of it, photographed at a `slope`. */
export const layOut = (text, { slope = 0, confidence = 0.99 } = {}) =>
  cellsOf(text).map(({ cell, line, column }) => ({
    text: cell,
    height: CHARACTER.height,
    glyphs: cell.split('').map((_, i) => {
      const x = (column + i) * CHARACTER.width;
      return { x, y: line * CHARACTER.pitch + slope * x, confidence };
    }),
  }));
