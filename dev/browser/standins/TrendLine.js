import { useId } from 'react';

const TrendLine = ({ width, height, points, color, dotFill, showDots }) => {
  const tint = useId();
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <svg width={width} height={height} aria-hidden style={{ overflow: 'visible', pointerEvents: 'none' }}>
      <linearGradient id={tint} x2="0" y2="1">
        <stop stopColor={color} stopOpacity={0.24} />
        <stop offset="1" stopColor={color} stopOpacity={0.02} />
      </linearGradient>
      {points.length > 1 && (
        <polygon points={`${points[0].x},${height} ${line} ${points.at(-1).x},${height}`} fill={`url(#${tint})`} />
      )}
      <polyline points={line} fill="none" stroke={color} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" />
      {showDots &&
        points.map(({ x, y }, index) => (
          <circle key={index} cx={x} cy={y} r={4} fill={dotFill} stroke={color} strokeWidth={2.5} />
        ))}
    </svg>
  );
};

export default TrendLine;
