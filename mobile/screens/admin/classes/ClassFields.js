import { isStaff } from '@kettlehour/rules/roles';
import { useWatch } from 'react-hook-form';
import { FieldPair, memoField, SelectField, TextField } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { usePeople } from '../../../src/hooks/people';
import { useWords } from '../../../src/i18n/words';
import ZoneNote from '../../common/classes/ZoneNote';
import TypeField from './TypeField';
import WhenFields from './WhenFields';
import WorkoutField from './WorkoutField';

/** The class form's fields. `session` is the class being edited, and a `finished` one keeps its time. */
const ClassFields = ({ form, scope, only, session, finished }) => {
  const t = useWords();
  const { user, box } = useMe();
  const date = useWatch({ control: form.control, name: 'date' });
  const staff = usePeople().data?.filter(({ role }) => isStaff(role)) ?? [user];
  const hasFormerCoach = session?.coach && !staff.some(({ id }) => id === session.coachId);
  const coaches = hasFormerCoach ? [session.coach, ...staff] : staff;

  return (
    <>
      <TypeField form={form} />
      {!finished && <WhenFields key={scope} form={form} scope={scope} only={only} session={session} />}
      <ZoneNote date={date} timeZone={box.timeZone} />
      <SelectField
        form={form}
        name="coachId"
        label={t('admin.classForm.coach')}
        icon="whistle-outline"
        options={coaches.map(({ id, name }) => ({ value: id, title: name }))}
      />
      <FieldPair>
        {!finished && (
          <TextField
            form={form}
            name="durationMin"
            label={t('admin.classForm.duration')}
            unit={t('admin.units.minutes')}
            keyboard="whole"
          />
        )}
        <TextField
          form={form}
          name="capacity"
          label={t('admin.classForm.capacity')}
          unit={t('admin.units.spots')}
          keyboard="whole"
        />
      </FieldPair>
      {(scope === 'once' || scope === 'this') && <WorkoutField form={form} session={session} />}
    </>
  );
};

export default memoField(ClassFields);
