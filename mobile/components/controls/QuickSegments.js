import Segments from './Segments';
import useAnswerFirst from './useAnswerFirst';

/** Segments that swap much of a screen. Their `value` must be React state, since a store redraws everything at once. */
const QuickSegments = (segments) => <Segments {...segments} {...useAnswerFirst(segments)} />;

export default QuickSegments;
