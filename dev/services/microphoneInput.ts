import { AppError } from '../../src/domain/errors';
import type { AudioInput, AudioInputListener } from '../../src/services/audioInput';
import { startCapture } from './startCapture';

export async function openMicrophoneTrack(): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  return stream.getAudioTracks()[0];
}

function createMicrophoneError(cause: unknown): AppError {
  return new AppError({ code: 'microphoneUnavailable' }, 'microphone capture failed', { cause });
}

export function createMicrophoneInput(): AudioInput {
  let track: MediaStreamTrack | null = null;
  let context: AudioContext | null = null;
  let stopCapture: (() => void) | null = null;

  async function openStream(sampleRate: number, listener: AudioInputListener): Promise<void> {
    await closeStream();
    try {
      track = await openMicrophoneTrack();
      track.onended = (event) => listener.onError(createMicrophoneError(event));
      context = new AudioContext({ sampleRate });
      const source = context.createMediaStreamSource(new MediaStream([track]));
      stopCapture = await startCapture(source, listener);
    } catch (cause) {
      await closeStream();
      throw createMicrophoneError(cause);
    }
  }

  async function closeStream(): Promise<void> {
    const openContext = context;
    stopCapture?.();
    track?.stop();
    stopCapture = null;
    track = null;
    context = null;
    await openContext?.close();
  }

  return { openStream, closeStream };
}
