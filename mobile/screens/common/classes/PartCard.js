import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Text } from '../../../components';
import { joinWithDots } from '../../../src/utils/joinWithDots';

/** The card of a class's `partOf`. Among several, it says its place and whether it is the main one. */
const PartCard = ({ part: { workoutIds, workoutId, workoutTitle, mainId }, children }) => {
  const { t } = useTranslation();
  const isMain = workoutId === mainId;
  return (
    <Card role="group" aria-label={workoutTitle}>
      {workoutIds.length > 1 && (
        <Text variant="caps" tone={isMain ? 'brand' : 'inkFaint'} style={styles.place}>
          {joinWithDots(
            t('schedule.class.part', { number: workoutIds.indexOf(workoutId) + 1 }),
            isMain && t('schedule.class.main'),
          )}
        </Text>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({ place: { marginBottom: -8 } });

export default PartCard;
