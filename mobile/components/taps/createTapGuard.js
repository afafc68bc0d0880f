export const PAUSE_MS = 300;
// How long a slow phone may take to draw what a tap brings.
const FOLLOW_MS = 1000;

/**
 * Keeps the second half of a double tap off whatever the first half brought under the finger, by pausing that control
 * alone. A control is `{isAt(y), setPaused(isPaused)}`.
 */
export const createTapGuard = () => {
  const controls = new Set();
  const pauses = new Map();
  const holds = new Set();
  let lastTap = null;
  let heldTap = null;
  let isLookDue = false;

  const pause = (control) => {
    lastTap.seen.add(control);
    const resume = () => {
      pauses.delete(control);
      control.setPaused(false);
    };
    clearTimeout(pauses.get(control));
    pauses.set(control, setTimeout(resume, PAUSE_MS));
    control.setPaused(true);
  };

  const pauseIfUnderTap = (control) => {
    if (!lastTap.seen.has(control) && control.isAt(lastTap.y)) pause(control);
  };

  const hasTappedLeft = () => lastTap && !(controls.has(lastTap.control) && lastTap.control.isAt(lastTap.y));

  /** If the tapped control has left its place, pauses what is there now. */
  const look = () => {
    if (!hasTappedLeft()) return;
    lastTap.followedUntil = Date.now() + FOLLOW_MS;
    controls.forEach(pauseIfUnderTap);
  };

  const isFollowing = () => Date.now() < lastTap?.followedUntil;

  /** A control that comes or goes may push another under the finger. */
  const lookAfterShift = () => {
    if (isLookDue || !isFollowing()) return;
    isLookDue = true;
    queueMicrotask(() => {
      isLookDue = false;
      if (hasTappedLeft()) controls.forEach(pauseIfUnderTap);
    });
  };

  const follow = ({ control, y, act }) => {
    // A busy phone can deliver the second tap before it has drawn the pause.
    if (pauses.has(control)) return;
    lastTap = { control, y, seen: new WeakSet([control]), followedUntil: Date.now() + FOLLOW_MS };
    setTimeout(look);
    act();
  };

  const passHeldTap = () => {
    if (!heldTap || holds.size > 0) return;
    const tap = heldTap;
    heldTap = null;
    follow(tap);
  };

  const dropHeldTap = (control) => {
    if (heldTap?.control === control) heldTap = null;
  };

  return {
    look,
    tapped: (control, y, act) => {
      // It would overtake the held tap, and act on what that is about to change.
      if (heldTap) return;
      if ([...holds].some(({ open }) => open !== control)) heldTap = { control, y, act };
      else follow({ control, y, act });
    },
    /** Until the function that this gives is called, one tap on another control waits, unless that control goes. */
    hold: () => {
      const hold = { open: isFollowing() && lastTap.control };
      holds.add(hold);
      return () => {
        holds.delete(hold);
        if (heldTap) setTimeout(passHeldTap);
      };
    },
    /** The control is new, or now does something else. One that `slides` in may pass under any finger. */
    appeared: (control, { slides }) => {
      controls.add(control);
      dropHeldTap(control);
      if (control === lastTap?.control || (isFollowing() && control.isAt(slides ? undefined : lastTap.y)))
        pause(control);
      lookAfterShift();
    },
    removed: (control) => {
      controls.delete(control);
      dropHeldTap(control);
      // What takes its place is not laid out until React's commit is over.
      if (control === lastTap?.control) queueMicrotask(look);
      else lookAfterShift();
    },
  };
};
