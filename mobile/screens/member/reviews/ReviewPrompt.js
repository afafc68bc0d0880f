const ReviewPrompt = () => null;

export default ReviewPrompt;
