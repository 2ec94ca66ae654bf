import { useMutation, useQuery } from '@tanstack/react-query';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

type MicrophoneAccess = { status: 'loading' | 'undetermined' | 'denied' | 'granted'; requestAccess: () => void };

export function useMicrophoneAccess(): MicrophoneAccess {
  // The query is refetched when the app returns to the foreground, as after a visit to the system's settings.
  const {
    data: permission,
    isPending,
    refetch,
  } = useQuery({ queryKey: ['microphonePermission'], queryFn: () => getRecordingPermissionsAsync() });
  const request = useMutation({ mutationFn: () => requestRecordingPermissionsAsync(), onSuccess: () => refetch() });

  function getStatus(): MicrophoneAccess['status'] {
    if (isPending) {
      return 'loading';
    }
    if (permission?.granted) {
      return 'granted';
    }
    // Android may ask again after an earlier denial.
    return permission?.canAskAgain && !request.isSuccess ? 'undetermined' : 'denied';
  }

  return { status: getStatus(), requestAccess: () => request.mutate() };
}
