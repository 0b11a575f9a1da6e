import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// Left to itself, zxing-wasm fetches its binary from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

export const readCodes = (frame: ImageData) =>
  readBarcodes(frame, { formats: ['EANUPC', 'QRCode'], tryInvert: false });
