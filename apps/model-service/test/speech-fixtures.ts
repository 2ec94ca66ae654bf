const WORD_SECONDS = 0.4;
const WAV_HEADER_BYTES = 44;

/** Builds a decoding with words of equal length. A trailing "?" gives a word low confidence, and "_" is a pause. */
export function buildWords(text) {
  return text.split(' ').flatMap((word, index) => {
    const times = { start: index * WORD_SECONDS, end: (index + 1) * WORD_SECONDS };
    return ['', '_'].includes(word)
      ? []
      : { ...times, word: word.replace('?', ''), conf: word.endsWith('?') ? 0.5 : 1 };
  });
}

/** Encodes a 16-bit WAV file. `getSample` receives the time in seconds and returns a value from −1 to 1. */
export function buildWav({ seconds = 1, sampleRate = 16_000, channelCount = 1, getSample = () => 0 } = {}) {
  const samples = Int16Array.from(
    { length: seconds * sampleRate * channelCount },
    (_, index) => 32_767 * getSample(Math.floor(index / channelCount) / sampleRate),
  );
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF');
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(2 * sampleRate * channelCount, 28);
  header.writeUInt16LE(2 * channelCount, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}
