const ClassReviewCard = () => null;

export default ClassReviewCard;
