import { useState } from 'react';
import { useScheduleAnnouncement } from '../../../src/hooks/announcements';
import { useMe } from '../../../src/hooks/me';
import { onDemand } from '../../../src/utils/onDemand';
import Invitations from '../boxes/Invitations';
import RenewalBanner from '../memberships/RenewalBanner';
import ReviewPrompt from '../reviews/ReviewPrompt';
import AnnouncementBanner from './AnnouncementBanner';
import BannerSlot from './BannerSlot';
import PlanPrompt from './PlanPrompt';

const ReviewSheet = onDemand(() => import('../reviews/ReviewSheet'));

/** A renewal, an invitation, an announcement, the plan prompt, which cannot be dismissed, or the review prompt. */
const ScheduleBanner = () => {
  const { announcement, isLoading, dismiss } = useScheduleAnnouncement();
  const isInvited = useMe().invitations.length > 0;
  // Kept here, so that a banner which takes the prompt's place does not close a review that is being written.
  const [rated, setRated] = useState(null);

  const renderLesser = (onAnswered) => {
    if (isInvited) return <Invitations most={1} />;
    if (!announcement) {
      return <PlanPrompt otherwise={!isLoading && <ReviewPrompt onRate={setRated} onAnswered={onAnswered} />} />;
    }
    const handleDismiss = () => {
      onAnswered();
      dismiss();
    };
    return <AnnouncementBanner key={announcement.id} announcement={announcement} onDismiss={handleDismiss} />;
  };

  return (
    <>
      <BannerSlot>
        {(onAnswered) => <RenewalBanner onAnswered={onAnswered} otherwise={renderLesser(onAnswered)} />}
      </BannerSlot>
      {rated && <ReviewSheet session={rated} onClose={() => setRated(null)} />}
    </>
  );
};

export default ScheduleBanner;
