const ClassResultCard = () => null;

export default ClassResultCard;
