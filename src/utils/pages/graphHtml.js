import { COLORS } from '../../constants/theme';
import { buildSlices, createValueScale, PIE_RADIUS } from './graphGeometry';
import { escapeHtml, renderTable } from './html';

const PLOT = { top: 6, height: 160 };

function renderPieChart(points) {
  const slices = buildSlices(points);
  const arcs = slices.map(
    ({ percent, startAngle, color }) =>
      `<circle r="${PIE_RADIUS}" stroke="${color}" stroke-dasharray="${percent} 100" transform="rotate(${startAngle})"/>`
  );
  const legend = slices.map(({ label, value, color }) => [
    `<span style="color: ${color}">●</span> ${escapeHtml(label)}`,
    value,
  ]);
  return `<svg viewBox="-21 -21 42 42" height="${PLOT.height}" fill="none" stroke-width="10">
    ${arcs.join('')}
  </svg>${renderTable(legend)}`;
}

function renderAxisChart(points, chartType) {
  const getY = createValueScale(points, PLOT);
  const getX = (columnOffset) => `${(columnOffset / points.length) * 100}%`;

  function renderBar({ value }, index) {
    const height = Math.abs(getY(value) - getY(0));
    return `<rect x="${getX(index + 0.25)}" y="${getY(Math.max(value, 0))}" width="${getX(0.5)}" height="${height}"/>`;
  }

  function renderLineSegment({ value }, index) {
    const previousIndex = Math.max(index - 1, 0);
    const [x, y] = [getX(index + 0.5), getY(value)];
    return `<line x1="${getX(previousIndex + 0.5)}" y1="${getY(points[previousIndex].value)}" x2="${x}" y2="${y}"/>
      <circle cx="${x}" cy="${y}" r="3"/>`;
  }

  const marks = points.map(chartType === 'line' ? renderLineSegment : renderBar);
  const labels = points.map(({ label, value }) => `<b>${value}</b>\n${escapeHtml(label)}`);
  return `<svg height="${PLOT.height + 2 * PLOT.top}" fill="${COLORS.primary}" stroke="${COLORS.primary}" stroke-width="2">
    <line x2="100%" y1="${getY(0)}" y2="${getY(0)}" stroke="gray" stroke-width="1"/>${marks.join('')}
  </svg>${renderTable([labels])}`;
}

export function renderGraph({ points, chartType }) {
  return chartType === 'pie' ? renderPieChart(points) : renderAxisChart(points, chartType);
}
