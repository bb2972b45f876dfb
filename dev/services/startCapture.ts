import type { AudioInputListener } from '../../src/services/audioInput';

/** Delivers the output of `source` to `listener`. Returns the function that stops the capture. */
export async function startCapture(
  source: AudioNode,
  listener: AudioInputListener,
): Promise<() => void> {
  await source.context.audioWorklet.addModule('/captureProcessor.js');
  const captureNode = new AudioWorkletNode(source.context, 'capture', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  captureNode.port.onmessage = (event: MessageEvent<Float32Array>) => {
    try {
      listener.onBlock(event.data);
    } catch (error) {
      listener.onError(error);
    }
  };
  source.connect(captureNode);

  return () => {
    captureNode.port.onmessage = null;
    captureNode.port.close();
    source.disconnect(captureNode);
  };
}
