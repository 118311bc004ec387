declare module '*.wasm' {
  /** In a web bundle, an asset module is its URL. */
  const url: string;
  export default url;
}
