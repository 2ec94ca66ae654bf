declare module 'audio-type' {
  /** Returns the format that the signature of `bytes` indicates, such as "m4a". */
  export default function getAudioType(bytes: Uint8Array): string | undefined;
}
