// The published types lack the sizes and `dispose`, which a size check before decoding needs.
declare module 'heic-decode' {
  interface Size {
    width: number;
    height: number;
  }
  type Image = Size & { decode(): Promise<Size & { data: Uint8ClampedArray }> };
  const heic: { all(input: { buffer: Uint8Array }): Promise<Image[] & { dispose(): void }> };
  export default heic;
}
