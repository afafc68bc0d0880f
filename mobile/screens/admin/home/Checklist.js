import { useNavigation } from '@react-navigation/native';
import { Heading, Meter, Panel, PanelRow, StatusPill, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';

/** What a new box needs before its first booking. It goes once every step is done. */
const Checklist = ({ overview, onInvite }) => {
  const t = useWords();
  const { navigate } = useNavigation();
  const steps = [
    { name: 'plan', done: overview.plans > 0, onPress: () => navigate('AdminPlanForm') },
    { name: 'classes', done: overview.hasClasses, onPress: () => navigate('AdminNewClasses') },
    { name: 'invite', done: overview.members > 1, onPress: onInvite },
  ];
  const doneCount = steps.filter(({ done }) => done).length;
  if (doneCount === steps.length) return null;

  return (
    <>
      <Heading title={t('admin.setup.title')}>
        <Text variant="label" tone="inkSoft">
          {t('admin.setup.progress', { done: doneCount, steps: steps.length })}
        </Text>
      </Heading>
      <Meter share={doneCount / steps.length} tone="positive" />
      <Panel>
        {steps.map(({ name, done, onPress }, index) =>
          done ? (
            <PanelRow key={name} icon="check" tone="positive" title={t(`admin.setup.${name}.title`)}>
              <StatusPill tone="positive" title={t('common.done')} />
            </PanelRow>
          ) : (
            <PanelRow
              key={name}
              icon={`numeric-${index + 1}-circle-outline`}
              title={t(`admin.setup.${name}.title`)}
              detail={t(`admin.setup.${name}.hint`)}
              onPress={onPress}
            />
          ),
        )}
        {overview.members === 1 && (
          <PanelRow
            icon="file-import-outline"
            title={t('memberImport.offer.title')}
            detail={t('memberImport.offer.hint')}
            onPress={() => navigate('AdminImportMembers')}
          />
        )}
      </Panel>
      <Heading title={t('admin.home.run')} />
    </>
  );
};

export default Checklist;
