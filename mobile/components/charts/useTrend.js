import { useMemo } from 'react';
import { useFormats } from '../../src/i18n/formats';
import { useServices } from '../../src/services/ServicesContext';
import { useTheme } from '../../src/theme';
import useSize from '../basics/useSize';
import { layOutTrend } from './layOutTrend';

/** The `layout` and the drawn `line` of a trend, as wide as the view that has the props `measured`. */
export const useTrend = ({ points, from, to, scale = 'decimal', tone = 'brand', height }) => {
  const formats = useFormats();
  const { views } = useServices();
  const { colors } = useTheme();
  const [{ width }, measured] = useSize();

  const trend = useMemo(() => {
    if (width === 0 || points.length === 0) return {};
    const { TrendLine } = views;
    const layout = layOutTrend({ points, from, to, scale, width, height }, formats);
    const look = { color: colors[tone], dotFill: colors.surface, showDots: layout.showDots };
    const joined = layout.spots.filter(({ point }) => !point.apart);
    return { layout, line: joined.length > 0 && <TrendLine width={width} height={height} points={joined} {...look} /> };
  }, [views, colors, points, from, to, scale, tone, width, height, formats]);

  return { ...trend, width, measured };
};
