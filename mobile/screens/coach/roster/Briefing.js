import { partOf } from '@kettlehour/rules/parts';
import PartCard from '../../common/classes/PartCard';

/** The whole class as its athletes read it. */
const Briefing = ({ session }) => session.parts.map(({ id }) => <PartCard key={id} part={partOf(session, id)} />);

export default Briefing;
