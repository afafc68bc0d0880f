import { useEffect } from 'react';
import { Sheet } from '../../../components';
import { usePrOf } from '../../../src/hooks/logbook';
import { endCelebration, useNewResult } from '../../../src/stores/newResult';
import Celebration from './Celebration';

const PrSheet = ({ writeId }) => {
  const found = usePrOf(writeId);
  const isNone = found === null;
  useEffect(() => void (isNone && endCelebration()), [isNone]);
  if (!found) return null;
  return (
    <Sheet title={found.movement.name} onClose={endCelebration}>
      <Celebration pr={found.pr} onDone={endCelebration} />
    </Sheet>
  );
};

/** Celebrates a class or solo result that is a PR, over the screen that follows its form. */
const NewPr = () => {
  const { writeId } = useNewResult();
  return writeId && <PrSheet key={writeId} writeId={writeId} />;
};

export default NewPr;
