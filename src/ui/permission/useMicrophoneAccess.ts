import { createRequiredContext } from '../hooks/createRequiredContext';

/**
 * Resolves to true at once when the permission is granted. Otherwise it shows the permission
 * screen, and resolves after that screen has closed.
 */
type RequestMicrophoneAccess = () => Promise<boolean>;

export const [MicrophoneAccessProvider, useMicrophoneAccess] =
  createRequiredContext<RequestMicrophoneAccess>('MicrophoneAccessProvider');
