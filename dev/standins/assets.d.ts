declare module '*.wasm' {
  /** Where Metro serves the file. */
  const address: string;
  export default address;
}
