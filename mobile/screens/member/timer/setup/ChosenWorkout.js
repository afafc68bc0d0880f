import { dateIn } from '@kettlehour/rules/time';
import { StyleSheet } from 'react-native';
import { Callout, Chips, IconButton, Text } from '../../../../components';
import { useFormats } from '../../../../src/i18n/formats';
import { useWords } from '../../../../src/i18n/words';

/** The workout that the next run is named after, and the class that it is linked to. */
const ChosenWorkout = ({ title, description, linked, workoutId, onPart, onRemove }) => {
  const t = useWords();
  const formats = useFormats();
  const origin = linked
    ? t('timer.setup.linked', {
        type: linked.type,
        day: formats.shortDay(dateIn(linked.start, linked.timeZone)),
        time: formats.timeIn(linked.start, linked.timeZone),
      })
    : t('timer.setup.named');
  const detail = (
    <>
      {Boolean(description) && (
        <Text variant="detail" lines={3}>
          {description.replace(/\n+/g, ' · ')}
        </Text>
      )}
      <Text variant="meta" tone="inkSoft">
        {origin}
      </Text>
    </>
  );
  const parts = linked?.parts.map((part) => ({ value: part.id, title: part.title })) ?? [];
  return (
    <>
      <Callout tone="brand" icon={linked ? 'link-variant' : 'dumbbell'} title={title} detail={detail}>
        <IconButton
          icon="close"
          size={20}
          tone="inkSoft"
          label={t('timer.setup.unlink', { title })}
          onPress={onRemove}
          style={styles.remove}
        />
      </Callout>
      {parts.length > 1 && <Chips label={t('timer.setup.part')} options={parts} value={workoutId} onChange={onPart} />}
    </>
  );
};

const styles = StyleSheet.create({ remove: { margin: -10 } });

export default ChosenWorkout;
