import { File } from 'expo-file-system';
import { Audio } from 'react-native-compressor';

/** Returns the URI of a recording that is small enough to upload quickly. */
export type AudioCompressor = (uri: string) => Promise<string>;

// The lowest bit rate that the compressor supports, and about the size of 60 s at that rate.
const BITS_PER_SECOND = 64_000;
const MAX_UNCOMPRESSED_BYTES = 500_000;

/** The output is MP3 on Android and M4A on iOS. The server detects the format from the content. */
export const compressAudio: AudioCompressor = async (uri) =>
  new File(uri).size > MAX_UNCOMPRESSED_BYTES ? Audio.compress(uri, { bitrate: BITS_PER_SECOND, channels: 1 }) : uri;
