import { checksum, HEADER_WORDS, MAGIC, padded, SECTION_NAMES, SECTIONS, type Sections, VERSION } from './format';

export function damaged(): Error {
  return new Error('The word model is damaged.');
}

/** Views of the file's bytes. Opening reads the header alone, and copies nothing. */
export class ModelFile {
  readonly sections: Sections;
  private readonly body: Uint32Array;
  private verified = 0;

  constructor(bytes: Uint8Array) {
    if (bytes.length < HEADER_WORDS * 4) throw new Error('The word model is missing or empty.');
    const buffer = bytes.buffer as ArrayBuffer;
    const [magic, version, ...lengths] = new Uint32Array(buffer, bytes.byteOffset, HEADER_WORDS);
    if (magic !== MAGIC) throw new Error('The word model is not a model file.');
    if (version !== VERSION) throw new Error(`The word model is version ${version}, not ${VERSION}.`);

    let end = HEADER_WORDS * 4;
    const views = SECTION_NAMES.map((name, i) => {
      const start = end;
      end += padded(lengths[i] * SECTIONS[name].BYTES_PER_ELEMENT);
      if (end < start || end > bytes.length) throw new Error('The word model is cut off.');
      return [name, new SECTIONS[name](buffer, bytes.byteOffset + start, lengths[i])];
    });
    if (end !== bytes.length) throw damaged();
    this.sections = Object.fromEntries(views) as Sections;
    this.body = new Uint32Array(buffer, bytes.byteOffset, end / 4 - this.sections.checksums.length);
  }

  get isVerified(): boolean {
    return this.verified >= this.sections.checksums.length;
  }

  /** Checks one more stretch. The whole file would take several frames, so it is done in idle moments. */
  verifyMore(): void {
    if (checksum(this.body, this.verified) !== this.sections.checksums[this.verified++]) throw damaged();
  }
}
