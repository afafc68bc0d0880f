import { compareNames } from '@kettlehour/rules/lists';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dropdown, Row } from '../../../components';
import { nameOf } from '../../../src/utils/personText';
import StreakPill from '../calendar/StreakPill';

const FACETS = {
  coach: (session) => ({ value: session.coachId ?? 'former', title: nameOf(session.coach) }),
  type: (session) => ({ value: session.type.toLowerCase(), title: session.type }),
};

/** `filters` maps a facet to its chosen option. */
export const passesFilters = (session, filters) =>
  Object.entries(filters).every(([facet, chosen]) => !chosen || FACETS[facet](session).value === chosen.value);

const ScheduleFilters = ({ sessions, filters, onChange }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Row gap={6} style={styles.filters}>
        {Object.entries(FACETS).map(([facet, optionOf]) => {
          const chosen = filters[facet];
          // The choice stays in the list through weeks that do not have it.
          const found = [...sessions.map(optionOf), ...(chosen ? [chosen] : [])];
          const byValue = new Map(found.map((option) => [option.value, option]));
          const options = [...byValue.values()].sort((one, other) => compareNames(one.title, other.title));
          return (
            <Dropdown
              key={facet}
              label={t(`schedule.filters.${facet}.label`)}
              options={[{ value: '', title: t(`schedule.filters.${facet}.all`) }, ...options]}
              value={chosen?.value ?? ''}
              selected={Boolean(chosen)}
              onChange={(value) => onChange({ ...filters, [facet]: byValue.get(value) })}
            />
          );
        })}
      </Row>
      <StreakPill />
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
    marginTop: -4,
  },
  filters: { maxWidth: '100%' },
});

export default ScheduleFilters;
