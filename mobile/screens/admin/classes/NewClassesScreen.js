import { classFormInput } from '@kettlehour/rules/inputs/classes';
import { NO_PARTS } from '@kettlehour/rules/parts';
import { dateIn } from '@kettlehour/rules/time';
import { useState } from 'react';
import { SubmitButton } from '../../../components';
import { useInputForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useCreateClasses } from '../../../src/hooks/timetable';
import { useWords } from '../../../src/i18n/words';
import { confirm } from '../../../src/stores/messages';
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
  ...NO_PARTS,
  parts: [],
};

const NewClassesScreen = ({ navigation, route: { params } }) => {
  const t = useWords();
  const { user, box } = useMe();
  const today = useBoxToday();
  const date = params?.date ?? today;
  const create = useCreateClasses();
  const [scope, setScope] = useState('weekly');

  const add = (body) =>
    create.send({ ...body, refuseDuplicates: true }).catch(async (error) => {
      if (error.code !== 'duplicate_classes') throw error;
      const agreed = await confirm({
        title: t('admin.classForm.again.title'),
        message: t('admin.classForm.again.message', { found: error.message }),
        yes: t('admin.classForm.again.yes'),
        no: t('admin.impact.no'),
        kind: 'main',
      });
      return agreed && create.send(body);
    });

  const form = useInputForm(
    classFormInput({ scope }, box.timeZone),
    { ...USUAL, type: t('admin.classForm.types.wod'), coachId: user.id, date, from: date },
    async (body) => {
      if (!(await add(body))) return false;
      // The list that named a day opens on the first day of what was made.
      if (params?.date) navigation.popTo('AdminClasses', { date: body.from ?? dateIn(body.start, box.timeZone) });
      else navigation.goBack();
      return true;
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
