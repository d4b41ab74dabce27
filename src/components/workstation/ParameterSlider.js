import { useEffect, useState } from 'react';
import { formatParameterValue, roundToStep } from '../../utils/mixing/units';
import SliderRow from '../ui/SliderRow';
import { useWorkstation } from './WorkstationContext';

/** A slider for a MixParameter. One drag is one step of undo. */
export default function ParameterSlider({ parameter, value, onChange, ...rowProps }) {
  const { editor } = useWorkstation();
  const [draggedValue, setDraggedValue] = useState(null);
  const { label, range, step, isAppliedOnRelease } = parameter;
  // A slider can disappear in the middle of a drag.
  useEffect(() => () => editor.setIsDragging(false), [editor]);

  function applyValue(sliderValue) {
    const nextValue = roundToStep(sliderValue, parameter);
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  function startDrag() {
    editor.setIsDragging(true);
    setDraggedValue(value);
  }

  // A screen reader changes the value without a drag.
  function handleValueChange(sliderValue) {
    if (draggedValue !== null) {
      setDraggedValue(roundToStep(sliderValue, parameter));
    }
    if (draggedValue === null || !isAppliedOnRelease) {
      applyValue(sliderValue);
    }
  }

  function finishDrag(sliderValue) {
    applyValue(sliderValue);
    editor.setIsDragging(false);
    setDraggedValue(null);
  }

  return (
    <SliderRow
      label={label}
      value={value}
      valueText={formatParameterValue(draggedValue ?? value, parameter)}
      minimumValue={range[0]}
      maximumValue={range[1]}
      step={step}
      onSlidingStart={startDrag}
      onValueChange={handleValueChange}
      onSlidingComplete={finishDrag}
      {...rowProps}
    />
  );
}
