import { formatPlannedSets } from '@kettlehour/rules/plannedSets';
import { Column, StatusPill, Tap, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import { joinWithDots } from '../../../src/utils/joinWithDots';

const PlannedPart = ({ workout: { title, format, sets, description }, isMain, ...tap }) => {
  const t = useWords();
  const kind = sets ? formatPlannedSets(sets) : t(`common.formats.${format}`);
  return (
    <Tap label={t('programming.edit', { title })} style={useStyles().part} {...tap}>
      <Column grow>
        <Text variant="label" lines={1}>
          {title}
        </Text>
        <Text variant="meta" tone="inkSoft" lines={1}>
          {joinWithDots(kind, ...description.split('\n'))}
        </Text>
      </Column>
      {isMain && <StatusPill tone="brand" title={t('schedule.class.main')} />}
    </Tap>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 44,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.canvas,
  },
}));

export default PlannedPart;
