declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.mp4' {
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
