import { formatWeekday } from '@kettlehour/rules/formats';
import { daysBetween, monthOf } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { Panel, PanelRow } from '../../../components';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { allPlansRead } from '../../../src/hooks/plans';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { renewalsDueRead } from '../../../src/hooks/renewals';
import { monthReportRead, slippingRead } from '../../../src/hooks/reports';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';

/** The ways into the admin area. They work before the `overview` has loaded, without their figures. */
const Areas = ({ overview }) => {
  const t = useWords();
  const formats = useFormats();
  const { navigate } = useNavigation();
  const { box } = useMe();
  const today = useBoxToday();
  const readAhead = useReadAhead();

  const readReports = () => {
    readAhead(...monthReportRead(box.id, monthOf(today)));
    readAhead(...slippingRead(box.id));
  };

  const planning = ({ plannedThrough: last }) => {
    if (!last) return t('admin.home.unplanned');
    if (last === today) return t('admin.home.plannedToday');
    const day = daysBetween(today, last) < 7 ? formatWeekday(last) : formats.shortDay(last);
    return t('admin.home.planned', { day });
  };
  const staffing = ({ coaches, admins }) =>
    t('admin.home.staff', { coaches: t('admin.home.coaches', { count: coaches }), count: admins });

  return (
    <Panel>
      <PanelRow
        icon="calendar-sync-outline"
        title={t('admin.classes.title')}
        detail={overview && t('admin.home.classes', { count: overview.weeklyClasses })}
        onPress={() => navigate('AdminClasses')}
      />
      <PanelRow
        icon="dumbbell"
        tone="highlight"
        title={t('admin.workouts.title')}
        detail={overview && planning(overview)}
        onPress={() => navigate('Programming')}
      />
      <PanelRow
        icon="ticket-outline"
        tone="positive"
        title={t('memberships.plans.title')}
        detail={overview && t('admin.home.plans', { count: overview.plans })}
        onPressIn={() => readAhead(...allPlansRead(box.id))}
        onPress={() => navigate('AdminPlans')}
      />
      <PanelRow
        icon="autorenew"
        title={t('renewals.title')}
        detail={overview?.owing > 0 ? t('renewals.owing.count', { count: overview.owing }) : t('renewals.homeHint')}
        onPressIn={() => readAhead(...renewalsDueRead(box.id))}
        onPress={() => navigate('AdminRenewals')}
      />
      <PanelRow
        icon="account-group-outline"
        tone="waiting"
        title={t('admin.people.title')}
        detail={overview && staffing(overview)}
        onPress={() => navigate('AdminPeople')}
      />
      <PanelRow
        icon="chart-box-outline"
        tone="positive"
        title={t('reports.title')}
        detail={t('reports.homeHint')}
        onPressIn={readReports}
        onPress={() => navigate('AdminReports')}
      />
      <PanelRow
        icon="bullhorn-outline"
        tone="highlight"
        title={t('admin.closures.title')}
        detail={t('admin.closures.hint')}
        onPress={() => navigate('AdminClosures')}
      />
      <PanelRow
        icon="store-cog-outline"
        tone="inkSoft"
        title={t('admin.box.title')}
        detail={t('admin.home.boxHint')}
        onPress={() => navigate('AdminBox')}
      />
    </Panel>
  );
};

export default Areas;
