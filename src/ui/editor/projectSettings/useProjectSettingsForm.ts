import { produce } from 'immer';
import { useState } from 'react';
import { clampNumber } from '../../../domain/clamp';
import { listClips } from '../../../domain/document';
import { renameProject, setBarCount, setBeatsPerBar } from '../../../domain/edits/projectEdits';
import { MAX_BAR_COUNT } from '../../../domain/limits';
import { parseName } from '../../../domain/names';
import { parseDecimal } from '../../../domain/numbers';
import { describeError } from '../../messages/describeError';
import { useEditorSession, useEditorState } from '../session/useEditorSession';
import { showEditToast } from '../toasts/showEditToast';

interface FormValues {
  name: string;
  beatsPerBar: number;
  barCountText: string;
}

/** `form` is a failure that belongs to no field. */
type FormErrors = Partial<Record<'name' | 'barCount' | 'form', string>>;

function catchErrorMessage(action: () => unknown): string | undefined {
  try {
    action();
    return undefined;
  } catch (error) {
    return describeError(error);
  }
}

export function useProjectSettingsForm(onSaved: () => void) {
  const { editor } = useEditorSession();
  const document = useEditorState((state) => state.document);
  const { project } = document;
  const [errors, setErrors] = useState<FormErrors>({});
  const [values, setValues] = useState<FormValues>({
    name: project.name,
    beatsPerBar: project.beatsPerBar,
    barCountText: String(project.barCount),
  });

  const typedBarCount = parseDecimal(values.barCountText, 'bars');
  /** The valid value nearest to the typed one. */
  const barCount = Number.isNaN(typedBarCount)
    ? project.barCount
    : clampNumber(Math.round(typedBarCount), 1, MAX_BAR_COUNT);
  const hasChanges =
    values.name !== project.name ||
    values.beatsPerBar !== project.beatsPerBar ||
    typedBarCount !== project.barCount;

  function changeValues(changes: Partial<FormValues>) {
    setValues((previousValues) => ({ ...previousValues, ...changes }));
    setErrors({});
  }

  function applyValues() {
    editor.applyEdit((draft) => {
      renameProject(draft, values.name);
      setBeatsPerBar(draft, values.beatsPerBar);
      setBarCount(draft, typedBarCount);
    });
    if (values.beatsPerBar !== project.beatsPerBar && listClips(document).length > 0) {
      showEditToast(editor, {
        message: `Clips won't stretch to fit bars of ${values.beatsPerBar}/4`,
      });
    }
    onSaved();
  }

  function saveValues() {
    const fieldErrors = {
      name: catchErrorMessage(() => parseName(values.name)),
      barCount: catchErrorMessage(() =>
        produce(document, (draft) => setBarCount(draft, typedBarCount)),
      ),
    };
    if (fieldErrors.name || fieldErrors.barCount) setErrors(fieldErrors);
    else setErrors({ form: catchErrorMessage(applyValues) });
  }

  return { values, errors, barCount, hasChanges, changeValues, saveValues };
}
