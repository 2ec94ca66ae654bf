import { Readable } from 'node:stream';

import libsamplerate from '@alexanderolsen/libsamplerate-js';
import { type AudioData, decodeChunked } from '@audio/decode';
import { ExtractionError, MAX_AUDIO_SECONDS, TRANSCRIPTION_FAILED_MESSAGE } from '@expense-tracker/domain';
import getAudioType from 'audio-type';
import { range, sumBy } from 'es-toolkit';
import { parseBuffer } from 'music-metadata';

import { SAMPLE_RATE } from './vosk';

/** A recorder that is stopped at the limit can overrun it. */
const DURATION_TOLERANCE_SECONDS = 2;
const CHUNK_BYTES = 32 * 1024;
const TARGET_PEAK = 0.5;
/** A recording whose peak is below this share of full scale (−60 dB) is silence, and is not amplified. */
const MIN_PEAK = 0.001;
// "m4a" stands for every MP4 and 3GP container.
const FORMATS = ['aac', 'flac', 'm4a', 'mp3', 'oga', 'opus', 'wav', 'webm'] as const;

function assertDuration(seconds: number): void {
  if (seconds > MAX_AUDIO_SECONDS + DURATION_TOLERANCE_SECONDS) {
    throw new ExtractionError('limit_exceeded', `A recording can be up to ${MAX_AUDIO_SECONDS} seconds long`);
  }
}

function mixChannels({ channelData }: AudioData): Float32Array {
  const [firstChannel = new Float32Array()] = channelData;
  return firstChannel.map((_, index) => sumBy(channelData, (channel) => channel[index] ?? 0) / channelData.length);
}

/** Decodes in chunks and stops at the limit, because a streamed WebM file has no duration in its header. */
async function decodeMono(bytes: Uint8Array): Promise<{ samples: Float32Array; sampleRate: number }> {
  const format = FORMATS.find((name) => name === getAudioType(bytes));
  if (!format) {
    throw new TypeError('bytes must start with the signature of a supported audio format');
  }
  assertDuration((await parseBuffer(bytes, undefined, { skipCovers: true })).format.duration ?? 0);
  const input = range(0, bytes.length, CHUNK_BYTES).map((start) => bytes.subarray(start, start + CHUNK_BYTES));
  const chunks: Uint8Array[] = [];
  let sampleCount = 0;
  let sampleRate = SAMPLE_RATE;
  for await (const audio of decodeChunked(Readable.from(input), format)) {
    sampleRate = audio.sampleRate;
    sampleCount += audio.channelData[0]?.length ?? 0;
    assertDuration(sampleCount / sampleRate);
    chunks.push(new Uint8Array(mixChannels(audio).buffer));
  }
  if (sampleCount === 0) {
    throw new RangeError('bytes must contain at least one sample');
  }
  return { samples: new Float32Array(await new Blob(chunks).arrayBuffer()), sampleRate };
}

/** Converts mono `samples` from `sampleRate` to `SAMPLE_RATE`. */
export async function resampleAudio(samples: Float32Array, sampleRate: number): Promise<Float32Array> {
  if (sampleRate === SAMPLE_RATE) {
    return samples;
  }
  const converter = await libsamplerate.create(1, sampleRate, SAMPLE_RATE);
  try {
    return converter.simple(samples);
  } finally {
    converter.destroy();
  }
}

function normalizeVolume(samples: Float32Array): Float32Array {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const gain = peak < MIN_PEAK ? 0 : TARGET_PEAK / peak;
  return samples.map((sample) => sample * gain);
}

/** Converts a recording to mono at `SAMPLE_RATE`. Throws `ExtractionError` when it is unreadable or too long. */
export async function decodeAudio(bytes: Uint8Array): Promise<Float32Array> {
  try {
    const { samples, sampleRate } = await decodeMono(bytes);
    return normalizeVolume(await resampleAudio(samples, sampleRate));
  } catch (cause) {
    if (cause instanceof ExtractionError) {
      throw cause;
    }
    throw new ExtractionError('transcription_failed', TRANSCRIPTION_FAILED_MESSAGE, { cause });
  }
}
