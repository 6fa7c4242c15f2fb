/// <reference types="expo/types/metro-require" />

declare module '*.wasm' {
  const url: string;
  export default url;
}
