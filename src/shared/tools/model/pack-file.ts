import {
  checksum,
  CHECKSUM_WORDS,
  HEADER_WORDS,
  MAGIC,
  padded,
  SECTION_NAMES,
  type Sections,
  STEPS_PER_NAT,
  VERSION,
} from '@/shared/suggestions/model/format';

export function storedCost(probability: number): number {
  return Math.max(0, Math.min(255, Math.round(-Math.log(probability) * STEPS_PER_NAT)));
}

export function packFile(content: Omit<Sections, 'checksums'>): Uint8Array {
  const bodyWords = HEADER_WORDS + Object.values(content).reduce((sum, array) => sum + padded(array.byteLength), 0) / 4;
  const sections: Sections = { ...content, checksums: new Uint32Array(Math.ceil(bodyWords / CHECKSUM_WORDS)) };
  const file = new Uint32Array(bodyWords + sections.checksums.length);
  file.set([MAGIC, VERSION, ...SECTION_NAMES.map((name) => sections[name].length)]);

  const bytes = new Uint8Array(file.buffer);
  let offset = HEADER_WORDS * 4;
  for (const name of SECTION_NAMES) {
    bytes.set(new Uint8Array(sections[name].buffer), offset);
    offset += padded(sections[name].byteLength);
  }
  const body = file.subarray(0, bodyWords);
  file.set(
    sections.checksums.map((_, stretch) => checksum(body, stretch)),
    bodyWords,
  );
  return bytes;
}
