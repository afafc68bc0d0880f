import Segments from './Segments';
import useAnswerFirst from './useAnswerFirst';

/** Segments that swap much of a screen. */
const QuickSegments = (segments) => <Segments {...segments} {...useAnswerFirst(segments)} />;

export default QuickSegments;
