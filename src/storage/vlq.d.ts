// The package's "exports" map omits its type declarations.
declare module 'vlq' {
  export function encode(values: number[]): string;
  export function decode(text: string): number[];
}
