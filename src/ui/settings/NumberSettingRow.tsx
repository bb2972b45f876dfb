import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { clampNumber } from '../../domain/clamp';
import { Row } from '../components/Row';
import { Stepper } from '../controls/Stepper';
import { describeError } from '../messages/describeError';

interface NumberSettingRowProps {
  title: string;
  subtitle?: string;
  unit?: string;
  keypad: 'decimal' | 'signed';
  value: number;
  minimum: number;
  maximum: number;
  /** Returns NaN for text that is not a number. */
  parseText: (text: string) => number;
  /** An error that it throws is shown beside the field. */
  onSave: (value: number) => void;
}

/** Saves a step at once, and typed text when typing ends. */
export function NumberSettingRow(props: NumberSettingRowProps) {
  const { title, subtitle, unit, keypad, value, minimum, maximum, parseText, onSave } = props;
  const [draft, setDraft] = useState<{ text: string; errorMessage?: string } | null>(null);

  // A value that was saved elsewhere, as by a calibration, replaces refused text.
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setDraft(null);
  }

  // Text that was refused during an earlier visit would hide the value in use.
  useFocusEffect(
    useCallback(() => setDraft((current) => (current?.errorMessage ? null : current)), []),
  );

  const text = draft?.text ?? String(value);
  const typedValue = parseText(text);
  const shownValue = Number.isNaN(typedValue) ? value : typedValue;

  function saveValue(nextValue: number) {
    try {
      onSave(nextValue);
      setDraft(null);
    } catch (error) {
      setDraft({ text, errorMessage: describeError(error) });
    }
  }

  function stepValue(direction: -1 | 1) {
    const nextInteger = direction > 0 ? Math.floor(shownValue) + 1 : Math.ceil(shownValue) - 1;
    saveValue(clampNumber(nextInteger, minimum, maximum));
  }

  return (
    <Row title={title} subtitle={subtitle} error={draft?.errorMessage}>
      <Stepper
        label={title}
        text={text}
        unit={unit}
        keypad={keypad}
        canDecrease={shownValue > minimum}
        canIncrease={shownValue < maximum}
        onChangeText={(nextText) => setDraft({ text: nextText })}
        onBlur={() => draft && saveValue(typedValue)}
        onStep={stepValue}
      />
    </Row>
  );
}
