declare module '*.bin' {
  const asset: number;
  export default asset;
}
