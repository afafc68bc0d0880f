import { DIVISIONS } from '@kettlehour/rules/divisions';
import { StyleSheet } from 'react-native';
import { Dropdown, Link, Row, Text, toast } from '../../../components';
import { useMe, useSetOptIns } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { classAtTime } from '../../../src/utils/classText';

const DivisionOffer = ({ division }) => {
  const t = useWords();
  const { run, busy } = useSetOptIns();
  const name = t(`common.divisions.${division}`);
  const handleJoin = async () => (await run({ division })) && toast.success(t('boards.joined', { name }));
  return (
    <Row style={styles.line}>
      <Text variant="detail" tone="inkSoft" grow>
        {t('boards.noDivision')}
      </Text>
      <Link title={t('boards.join', { name })} disabled={busy} onPress={handleJoin} />
    </Row>
  );
};

/** Filters by division, and by class if there are several `classes`. `children` end their line. */
const BoardFilters = ({ classes = [], filter, onChange, children }) => {
  const t = useWords();
  const formats = useFormats();
  const { box } = useMe();
  const { division, sessionId } = filter;

  const dropdown = (name, options) => (
    <Dropdown
      label={t(`boards.filters.${name}.label`)}
      options={[{ value: '', title: t(`boards.filters.${name}.all`) }, ...options]}
      value={filter[name] ?? ''}
      selected={Boolean(filter[name])}
      onChange={(value) => onChange({ ...filter, [name]: value || undefined })}
    />
  );
  const divisionOptions = DIVISIONS.map((value) => ({ value, title: t(`common.divisions.${value}`) }));
  const classOptions = classes.map((session) => ({
    value: session.id,
    title: classAtTime(session, box.timeZone, formats),
  }));
  // The chosen class stays in the list when its last result goes, so that there is a way back.
  if (sessionId && !classes.some(({ id }) => id === sessionId)) {
    classOptions.push({ value: sessionId, title: t('boards.filters.sessionId.one') });
  }
  const hasClasses = Boolean(sessionId) || classes.length > 1;

  return (
    <>
      <Row wrap gap={6} style={styles.line}>
        {dropdown('division', divisionOptions)}
        <Row style={styles.rest}>{hasClasses && dropdown('sessionId', classOptions)}</Row>
        {children}
      </Row>
      {division && !box.division && <DivisionOffer division={division} />}
    </>
  );
};

const styles = StyleSheet.create({ line: { rowGap: 0, marginVertical: -4 }, rest: { flexGrow: 1, flexShrink: 1 } });

export default BoardFilters;
