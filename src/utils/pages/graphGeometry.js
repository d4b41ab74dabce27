import { COLORS, VARIANTS } from '../../constants/theme';

const SLICE_COLORS = [...VARIANTS.map((variant) => variant.tint), COLORS.success, COLORS.danger];

// With this radius the circumference is 100, so a dash length is a percentage.
export const PIE_RADIUS = 50 / Math.PI;

/** A negative value has no slice, and appears only in the legend. */
export function buildSlices(points) {
  const total = points.reduce((sum, { value }) => sum + Math.max(value, 0), 0) || 1;
  let endPercent = 0;
  return points.map((point, index) => {
    const percent = (Math.max(point.value, 0) / total) * 100;
    endPercent += percent;
    const color = SLICE_COLORS[index % SLICE_COLORS.length];
    return { ...point, percent, startAngle: (endPercent - percent) * 3.6 - 90, color };
  });
}

/** Returns a function from a value to its y coordinate in a plot whose range includes zero. */
export function createValueScale(points, { top, height }) {
  const values = points.map((point) => point.value);
  const maxValue = Math.max(0, ...values);
  const range = maxValue - Math.min(0, ...values) || 1;
  return (value) => top + ((maxValue - value) / range) * height;
}
