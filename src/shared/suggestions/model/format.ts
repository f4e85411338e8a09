/** The model file: a header, then these arrays in this order. `docs/word-model.md` explains each one. */
export const SECTIONS = {
  nodes: Uint32Array,
  nodeFirstWord: Uint16Array,
  wordFlags: Uint8Array,
  spelledWords: Uint16Array,
  spelledStart: Uint32Array,
  spelledText: Uint16Array,
  contextWord: Uint16Array,
  contextFirstChild: Uint32Array,
  contextFirstEntry: Uint32Array,
  contextBackoff: Uint8Array,
  entryWord: Uint16Array,
  entryCost: Uint8Array,
  blockCost: Uint8Array,
  groupCost: Uint8Array,
  letterCost: Uint8Array,
  checksums: Uint32Array,
} as const;

export type SectionName = keyof typeof SECTIONS;
export type Sections = { [Name in SectionName]: InstanceType<(typeof SECTIONS)[Name]> };
export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

/** "OHKM", read as a little-endian number. */
export const MAGIC = 0x4d4b484f;
export const VERSION = 1;
/** The magic number, the version, and each section's length. */
export const HEADER_WORDS = 2 + SECTION_NAMES.length;
export const CHECKSUM_WORDS = 8192;

/** A cost is −ln(probability). The file stores it as a byte, in these steps. */
export const STEPS_PER_NAT = 10;
export const BLOCK_BITS = 4;
export const GROUP_BITS = 8;

/** A node is `letter | cheapestWordCost << 5 | firstChild << 13`. */
export const LETTER_MASK = 31;
export const COST_SHIFT = 5;
export const CHILD_SHIFT = 13;

/** The trie's letters, in sorting order. */
export const ALPHABET = "'abcdefghijklmnopqrstuvwxyz";
export const APOSTROPHE = 0;

export const CAPITALIZED = 1;
export const SPELLED_OUT = 2;
export const BLOCKED = 4;

/** Things other than words that a context can hold. Word ids are all below them. */
export const UNKNOWN = 65532;
export const NUMBER = 65533;
export const COMMA = 65534;
export const SENTENCE_START = 65535;
export const MOST_CONTEXT = 3;

export function padded(bytes: number): number {
  return (bytes + 3) & ~3;
}

/** Where `letterCost` holds a letter after two others. The apostrophe's place also stands for a word's edge. */
export function letterCostIndex(second: number, last: number, next: number): number {
  return (second * ALPHABET.length + last) * ALPHABET.length + next;
}

/** The checksum of one stretch of the file's body. */
export function checksum(body: Uint32Array, stretch: number): number {
  const end = Math.min(body.length, (stretch + 1) * CHECKSUM_WORDS);
  let sum = 0;
  for (let i = stretch * CHECKSUM_WORDS; i < end; i++) sum = ((sum << 5) - sum + body[i]) | 0;
  return sum >>> 0;
}
