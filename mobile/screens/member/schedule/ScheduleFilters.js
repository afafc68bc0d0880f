import { compareNames } from '@kettlehour/rules/lists';
import { StyleSheet } from 'react-native';
import { Dropdown, Row } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { firstNameOf, nameOf } from '../../../src/utils/personText';
import StreakPill from '../calendar/StreakPill';

const FACETS = {
  coach: ({ coachId, coach }) => ({ value: coachId ?? 'former', title: nameOf(coach), chip: firstNameOf(coach) }),
  type: ({ type }) => ({ value: type.toLowerCase(), title: type }),
};

/** `filters` maps a facet to its chosen option. */
export const passesFilters = (session, filters) =>
  Object.entries(filters).every(([facet, chosen]) => !chosen || FACETS[facet](session).value === chosen.value);

const ScheduleFilters = ({ sessions, filters, onChange }) => {
  const t = useWords();
  return (
    <Row wrap gap={6} style={styles.line}>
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
            title={chosen?.chip}
            selected={Boolean(chosen)}
            onChange={(value) => onChange({ ...filters, [facet]: byValue.get(value) })}
          />
        );
      })}
      <StreakPill />
    </Row>
  );
};

const styles = StyleSheet.create({ line: { rowGap: 0, marginTop: -4 } });

export default ScheduleFilters;
