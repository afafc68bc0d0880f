import { Path, Svg } from 'react-native-svg';
import { useTheme } from '../../src/theme';

const Mark = ({ size, tone = 'onHero', handsTone = 'hero' }) => {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M30 42 25 24c-2-8 3-14 11-14h24c8 0 13 6 11 14l-5 18" stroke={colors[tone]} strokeWidth={9} />
      <Path d="M33 88a31 31 0 1 1 30 0z" fill={colors[tone]} />
      <Path d="M48 45v16l11 8" stroke={colors[handsTone]} strokeWidth={6} />
    </Svg>
  );
};

export default Mark;
