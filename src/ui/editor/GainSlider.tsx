import { useEffect, useRef } from 'react';
import { MAX_GAIN } from '../../domain/limits';
import type { ProjectDocument } from '../../domain/types';
import { Slider, type SliderProps } from '../controls/Slider';
import { runAction } from '../messages/runAction';
import { useEditorSession } from './session/useEditorSession';

interface GainSliderProps extends Pick<SliderProps, 'label' | 'value' | 'trackColor' | 'style'> {
  setGain: (draft: ProjectDocument, gain: number) => void;
}

/** Edits a clip's gain or a track's volume. A drag is heard at once and saved on release. */
export function GainSlider({ setGain, ...sliderProps }: GainSliderProps) {
  const { editor } = useEditorSession();
  const isPreviewingRef = useRef(false);

  // A second finger can unmount the slider during a drag, which then never commits.
  useEffect(
    () => () => {
      if (isPreviewingRef.current) editor.discardPreview();
    },
    [editor],
  );

  function previewGain(gain: number) {
    isPreviewingRef.current = true;
    runAction(() => editor.previewEdit((draft) => setGain(draft, gain)));
  }

  function commitGain(gain: number) {
    isPreviewingRef.current = false;
    runAction(() => editor.applyEdit((draft) => setGain(draft, gain)));
  }

  return (
    <Slider
      {...sliderProps}
      maximumValue={MAX_GAIN}
      onValueChange={previewGain}
      onValueCommit={commitGain}
    />
  );
}
