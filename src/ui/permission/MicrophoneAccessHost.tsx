import { useCallback, useState, type PropsWithChildren } from 'react';
import { useEngine } from '../hooks/useEngine';
import { PermissionScreen } from './PermissionScreen';
import { MicrophoneAccessProvider } from './useMicrophoneAccess';

interface AccessRequest {
  isDenied: boolean;
  resolve: (isGranted: boolean) => void;
}

/** Serves `useMicrophoneAccess` to its descendants, and shows the permission screen over them. */
export function MicrophoneAccessHost({ children }: PropsWithChildren) {
  const { audioSession } = useEngine().services;
  const [request, setRequest] = useState<AccessRequest | null>(null);

  const requestAccess = useCallback(async () => {
    const permission = await audioSession.getMicrophonePermission();
    if (permission === 'granted') return true;
    // The second request of a double tap replaces the first, so only one caller continues.
    return new Promise<boolean>((resolve) => {
      setRequest({ isDenied: permission === 'denied', resolve });
    });
  }, [audioSession]);

  return (
    <MicrophoneAccessProvider value={requestAccess}>
      {children}
      {request && (
        <PermissionScreen
          isInitiallyDenied={request.isDenied}
          onResult={request.resolve}
          onClose={() => setRequest(null)}
        />
      )}
    </MicrophoneAccessProvider>
  );
}
