const FALLBACK_FILE_NAME = 'Take';
/** Control characters, direction overrides, and ASCII that a file system or a URL reserves. */
const UNSAFE_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069"#$%*/:;<=>?@[\\\]^`{|}]/gu;
/** Names that Windows keeps for devices. */
const RESERVED_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Each version of a take has its own directory, for its audio and its peaks. */
export function getVersionDirectory(takeId: string, isNormalized: boolean): string {
  return `${takeId}/${isNormalized ? 'normalized' : 'original'}`;
}

export function getAudioPath(takeId: string, isNormalized: boolean, title: string): string {
  return `${getVersionDirectory(takeId, isNormalized)}/${createFileName(title)}`;
}

/** A title's 60 characters take at most 240 bytes, which is within every file system's limit. */
export function createFileName(title: string): string {
  const name = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  if (RESERVED_NAME.test(name)) return `${FALLBACK_FILE_NAME} ${name}.wav`;
  return `${name || FALLBACK_FILE_NAME}.wav`;
}
