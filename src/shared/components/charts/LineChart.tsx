import type { ReactElement } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import type { ChartProps, LimitBand } from './chartData';
import { ChartFrame } from './ChartFrame';
import { buildLinePath, computeTicks, listValues, type Plot } from './chartLayout';
import { positionLineLabel } from './valueLabels';

const MAX_LARGE_MARKER_COUNT = 31;
const DIAMOND_PATH = 'm0 -6 l6 6 l-6 6 l-6 -6 z';

function listLimits(band: LimitBand | undefined): number[] {
  return band ? [band.lower, band.upper].filter(limit => limit !== null) : [];
}

function LimitArea({ plot, band }: { plot: Plot; band: LimitBand }): ReactElement {
  const { left, right, scaleY } = plot;
  const { fill } = useTheme().tones.success;
  const top = band.upper === null ? plot.top : scaleY(band.upper);
  const bottom = band.lower === null ? plot.bottom : scaleY(band.lower);
  return (
    <>
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        fill={fill}
        opacity={0.14}
      />
      {listLimits(band)
        .map(scaleY)
        .map((y, index) => (
          <Line
            key={index}
            x1={left}
            x2={right}
            y1={y}
            y2={y}
            stroke={fill}
            strokeDasharray="4 4"
          />
        ))}
    </>
  );
}

/** An out-of-limit point is a diamond, so that it differs by more than colour. */
function Series({ plot: { points, scaleY } }: { plot: Plot }): ReactElement {
  const { info, danger } = useTheme().tones;
  const markerRadius = points.length > MAX_LARGE_MARKER_COUNT ? 1.5 : 4;
  return (
    <>
      <Path
        d={buildLinePath(points, scaleY)}
        fill="none"
        stroke={info.fill}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.map(({ x, value, isOutOfLimit }, index) => {
        if (value === null) {
          return null;
        }
        return isOutOfLimit ? (
          <Path key={index} d={`M${x} ${scaleY(value)} ${DIAMOND_PATH}`} fill={danger.fill} />
        ) : (
          <Circle key={index} cx={x} cy={scaleY(value)} r={markerRadius} fill={info.fill} />
        );
      })}
    </>
  );
}

interface Props extends ChartProps {
  limitBand?: LimitBand;
}

export function LineChart({ title, points, ticks, limitBand }: Props): ReactElement {
  const limits = listLimits(limitBand);
  return (
    <ChartFrame
      title={title}
      points={points}
      ticks={ticks ?? computeTicks([...listValues(points), ...limits])}
      positionValueLabel={positionLineLabel}
      renderMarks={plot => (
        <>
          {limitBand && limits.length > 0 && <LimitArea plot={plot} band={limitBand} />}
          <Series plot={plot} />
        </>
      )}
    />
  );
}
