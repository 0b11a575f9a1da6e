import { isFirmScan, printedTextOf } from '@tracker/core/barcodes/scan-result';

const MAX_FRAME_EDGE = 1280;

/** The text of a product barcode or QR code in the current frame. The decoder loads on first use. */
export async function detectBarcode(video: HTMLVideoElement): Promise<string | undefined> {
  const { readCodes } = await import('./zxing.web');
  if (video.videoWidth === 0) return undefined;
  const scale = Math.min(1, MAX_FRAME_EDGE / Math.max(video.videoWidth, video.videoHeight));
  const [width, height] = [Math.round(video.videoWidth * scale), Math.round(video.videoHeight * scale)];
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) return undefined;
  context.drawImage(video, 0, 0, width, height);

  const codes = await readCodes(context.getImageData(0, 0, width, height));
  const code = codes.find((scan) => scan.symbology === 'QRCode' || isFirmScan(scan, codes));
  return code && printedTextOf(code);
}
