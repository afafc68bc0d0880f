// Inlined, so that the timer sounds offline as it does on a phone.
import count from '../../../mobile/assets/sounds/count.wav?inline';
import halfway from '../../../mobile/assets/sounds/halfway.wav?inline';
import horn from '../../../mobile/assets/sounds/horn.wav?inline';
import rest from '../../../mobile/assets/sounds/rest.wav?inline';
import ten from '../../../mobile/assets/sounds/ten.wav?inline';
import work from '../../../mobile/assets/sounds/work.wav?inline';

export default { count, work, rest, horn, halfway, ten };
