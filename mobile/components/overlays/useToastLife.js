import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast } from '../../src/stores/messages';

const GLANCE_MS = 3000;
const DECISION_MS = 8000;

/** Reads the toast that is `shown` out once, and hides it in time, however often it moves between sheets. */
const useToastLife = (shown) =>
  useEffect(() => {
    if (!shown) return undefined;
    const { tone, message, action, detail } = shown;
    AccessibilityInfo.announceForAccessibility([message, detail].filter(Boolean).join('. '));
    const isGlance = !action && !detail && tone !== 'danger';
    const timeout = setTimeout(toast.hide, isGlance ? GLANCE_MS : DECISION_MS);
    return () => clearTimeout(timeout);
  }, [shown]);

export default useToastLife;
