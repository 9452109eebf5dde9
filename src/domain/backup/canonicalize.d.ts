declare module 'canonicalize' {
  export default function canonicalize(value: unknown): string | undefined;
}
