import { classFormInput } from '@kettlehour/rules/inputs/classes';
import { dateIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components';
import { useInputForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useCreateClasses } from '../../../src/hooks/timetable';
import Page from '../../common/Page';
import ClassFields from './ClassFields';
import ScopeChoice from './ScopeChoice';

const USUAL = {
  weekdays: [1, 2, 3, 4, 5],
  times: [],
  until: null,
  start: null,
  durationMin: '60',
  capacity: '16',
  workoutId: null,
  workoutTitle: null,
};

const NewClassesScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { user, box } = useMe();
  const today = useBoxToday();
  const date = params?.date ?? today;
  const create = useCreateClasses();
  const [scope, setScope] = useState('weekly');
  const form = useInputForm(
    classFormInput({ scope }, box.timeZone),
    { ...USUAL, type: t('admin.classForm.types.wod'), coachId: user.id, date, from: date },
    async (body) => {
      await create.send(body);
      // The list that named a day opens on the first day of what was made.
      if (params?.date) navigation.popTo('AdminClasses', { date: body.from ?? dateIn(body.start, box.timeZone) });
      else navigation.goBack();
    },
  );
  useLeaveGuard(form);

  const [weekdays, times] = form.watch(['weekdays', 'times']);
  const action =
    scope === 'weekly'
      ? t('admin.classForm.createWeek', { count: weekdays.length * times.length })
      : t('admin.classForm.createOne');

  return (
    <Page title={t('admin.classes.add')} footer={<SubmitButton form={form} title={action} />}>
      <ScopeChoice scopes={['weekly', 'once']} value={scope} onChange={setScope} />
      <ClassFields form={form} scope={scope} />
    </Page>
  );
};

export default NewClassesScreen;
