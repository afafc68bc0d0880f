import { compareNames } from '@kettlehour/rules/lists';
import { StyleSheet } from 'react-native';
import { Dropdown, Row } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { deepMemo } from '../../../src/utils/deepMemo';
import { firstNameOf, nameOf } from '../../../src/utils/personText';
import StreakPill from '../calendar/StreakPill';

const FACETS = {
  coach: ({ coachId, coach }) => ({ value: coachId ?? 'former', title: nameOf(coach), chip: firstNameOf(coach) }),
  type: ({ type }) => ({ value: type.toLowerCase(), title: type }),
};

/** `filters` maps a facet to its chosen option. */
export const passesFilters = (session, filters) =>
  Object.entries(filters).every(([facet, chosen]) => !chosen || FACETS[facet](session).value === chosen.value);

// The choice stays in the list through weeks that do not have it.
const optionsOf = (facet, sessions, chosen) => {
  const found = [...sessions.map(FACETS[facet]), ...(chosen ? [chosen] : [])];
  const byValue = new Map(found.map((option) => [option.value, option]));
  return [...byValue.values()].sort((one, other) => compareNames(one.title, other.title));
};

const FacetChoice = ({ facet, options, chosen, setFilters }) => {
  const t = useWords(`schedule.filters.${facet}`);
  const handleChange = (picked) =>
    setFilters((filters) => ({ ...filters, [facet]: options.find(({ value }) => value === picked) }));
  return (
    <Dropdown
      label={t('label')}
      options={[{ value: '', title: t('all') }, ...options]}
      value={chosen?.value ?? ''}
      title={chosen?.chip}
      selected={Boolean(chosen)}
      onChange={handleChange}
    />
  );
};

const Facet = deepMemo(FacetChoice);

const ScheduleFilters = ({ sessions, filters, setFilters }) => {
  'use memo';
  return (
    <Row wrap gap={6} style={styles.line}>
      {Object.keys(FACETS).map((facet) => (
        <Facet
          key={facet}
          facet={facet}
          options={optionsOf(facet, sessions, filters[facet])}
          chosen={filters[facet]}
          setFilters={setFilters}
        />
      ))}
      <StreakPill />
    </Row>
  );
};

const styles = StyleSheet.create({ line: { rowGap: 0, marginTop: -4 } });

export default ScheduleFilters;
