import { calculateChartGeometry, scaleToY, type AxisTicks } from '../chartGeometry';
import { renderHtml, type Html } from './html';

const WIDTH = 320;
const HEIGHT = 120;
const AREA = { left: 26, right: WIDTH - 4, top: 6, bottom: HEIGHT - 22 };
/** With more points than this, their markers would merge into a band. */
const MAX_MARKED_POINTS = 40;

interface PrintChart {
  title: string;
  values: number[];
  ticks: AxisTicks;
  dateLabels: string[];
}

export function renderChart({ title, values, ticks, dateLabels }: PrintChart): Html {
  const { points, linePath } = calculateChartGeometry(values, ticks, AREA);
  const isDense = points.length > MAX_MARKED_POINTS;
  const gridlines = ticks.map((tick) => {
    const y = scaleToY(tick, ticks, AREA);
    return renderHtml`<path d="M${AREA.left} ${y}H${AREA.right}" stroke="#000" stroke-width="0.4" stroke-dasharray="1 2"/>
<text x="${AREA.left - 7}" y="${y + 3.5}" text-anchor="end">${tick}</text>`;
  });
  const markers =
    !isDense && points.map(({ x, y }) => renderHtml`<circle cx="${x}" cy="${y}" r="2.4"/>`);
  return renderHtml`<figure><figcaption>${title}</figcaption>
<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" width="100%" font-size="10">
${gridlines}
<path d="${linePath}" fill="none" stroke="#000" stroke-width="${isDense ? 0.9 : 1.5}" stroke-linejoin="round"/>
${markers}
<text x="${AREA.left}" y="${HEIGHT - 5}">${dateLabels[0] ?? null}</text>
<text x="${AREA.right}" y="${HEIGHT - 5}" text-anchor="end">${dateLabels.slice(1).at(-1) ?? null}</text>
</svg></figure>`;
}
