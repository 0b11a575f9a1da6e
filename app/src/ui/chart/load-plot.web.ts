/** CanvasKit is 8 MB, so it loads only when a chart is first shown, and before any Skia code. */
export async function loadPlot() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file: string) => `/${file}` });
  return import('./plot');
}
