import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Heading, Panel, Row } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import MembershipRow from '../../common/memberships/MembershipRow';
import ReEnrollButton from './ReEnrollButton';

const FIRST_SHOWN = 3;

/** `past` is newest first. The latest of each plan in `lapsedPlanIds` offers Re-enroll. */
const PastMemberships = ({ past, lapsedPlanIds, onOpen }) => {
  const t = useWords();
  const [showsAll, setShowsAll] = useState(false);
  if (past.length === 0) return null;

  const renewable = lapsedPlanIds.map((id) => past.find(({ planId }) => planId === id));
  const shown = past.filter((each, index) => showsAll || index < FIRST_SHOWN || renewable.includes(each));
  const showAll = { title: t('memberships.showAll', { count: past.length }), onPress: () => setShowsAll(true) };

  return (
    <>
      <Heading title={t('memberships.past')} link={shown.length < past.length && showAll} />
      <Panel>
        {shown.map((membership) => (
          <Row key={membership.id} gap={0}>
            <MembershipRow
              membership={membership}
              bare={renewable.includes(membership)}
              onPress={() => onOpen(membership)}
              style={styles.row}
            />
            {renewable.includes(membership) && (
              <ReEnrollButton membership={membership} kind="soft" style={styles.button} />
            )}
          </Row>
        ))}
      </Panel>
    </>
  );
};

const styles = StyleSheet.create({ row: { flex: 1 }, button: { marginRight: 14 } });

export default PastMemberships;
