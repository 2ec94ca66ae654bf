import { useMutation } from '@tanstack/react-query';
import { type AudioRecorder, useAudioRecorder } from 'expo-audio';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useDeviceAdapters } from '../../device/device-adapters';
import { playSelectionHaptic } from '../../ui';
import { useBatchUploader } from '../drafts/use-batch-uploader';
import { getReviewHref } from '../review/review-route';
import { recordAudio, RECORDING_OPTIONS } from './record-audio';

export type VoiceRecording = {
  recorder: AudioRecorder;
  status: 'idle' | 'recording' | 'tooShort' | 'failed';
  startRecording: () => void;
  stopRecording: () => void;
};

const STATUSES_BY_MUTATION_STATUS = { idle: 'idle', pending: 'recording', success: 'idle', error: 'failed' } as const;

/** Records one sentence, queues it for transcription and continues in Review. */
export function useVoiceRecording(): VoiceRecording {
  const { compressAudio } = useDeviceAdapters();
  const uploadBatch = useBatchUploader();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const stopControllerRef = useRef<AbortController>(null);
  const recording = useMutation({ mutationFn: (stopSignal: AbortSignal) => recordAudio(recorder, stopSignal) });
  const upload = useMutation({
    mutationFn: async (originalUri: string) =>
      uploadBatch({ kind: 'voice', fileName: 'recording.m4a', uri: await compressAudio(originalUri), originalUri }),
  });

  // A call, a switch to another app or closing the screen ends the recording.
  useEffect(() => {
    const stopRecorder = (): void => stopControllerRef.current?.abort();
    const subscription = AppState.addEventListener('change', stopRecorder);
    return () => {
      subscription.remove();
      stopRecorder();
    };
  }, []);

  function uploadRecording(uri: string | null): void {
    if (uri !== null) {
      upload.mutate(uri, { onSuccess: (batchId) => router.replace(getReviewHref(batchId)) });
    }
  }

  function startRecording(): void {
    if (recording.isPending || upload.isPending) {
      return;
    }
    playSelectionHaptic();
    upload.reset();
    stopControllerRef.current = new AbortController();
    // This callback does not run once the screen has closed, so an abandoned recording is never uploaded.
    recording.mutate(stopControllerRef.current.signal, { onSuccess: uploadRecording });
  }

  const recordingStatus = recording.data === null ? 'tooShort' : STATUSES_BY_MUTATION_STATUS[recording.status];
  return {
    recorder,
    status: upload.isError ? 'failed' : recordingStatus,
    startRecording,
    stopRecording: () => stopControllerRef.current?.abort(),
  };
}
