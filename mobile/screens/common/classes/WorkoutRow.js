import { useTranslation } from 'react-i18next';
import { PanelRow, StatusPill, Text } from '../../../components';

/** A workout in a list. Other props go to the PanelRow. */
const WorkoutRow = ({ workout: { title, description, format }, ...row }) => {
  const { t } = useTranslation();
  const work = Boolean(description) && (
    <Text variant="detail" tone="inkSoft" lines={1}>
      {description.replace(/\n+/g, ' · ')}
    </Text>
  );
  return (
    <PanelRow title={title} detail={work} {...row}>
      <StatusPill tone="brand" title={t(`common.formats.${format}`)} />
    </PanelRow>
  );
};

export default WorkoutRow;
