// The package's "exports" field hides its own type declarations.
declare module "iso-8859-15" {
  export function decode(bytes: Uint8Array): string;
  export function encode(text: string): Uint16Array;
}
