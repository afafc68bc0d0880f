import { boxInput, joinBoxInput } from '@kettlehour/rules/inputs/boxes';
import { canonicalZone } from '@kettlehour/rules/time';
import { useState } from 'react';
import { Column, Heading, Row, SubmitButton, Text, TextField, TimeZoneField } from '../../../components';
import { useInputForm } from '../../../src/hooks/forms';
import { useCreateBox, useJoinBox, useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { firstNameOf } from '../../../src/utils/personText';
import Page from '../../common/Page';
import RunningBar from '../timer/RunningBar';
import ChoiceCard from './ChoiceCard';
import FindInvitation from './FindInvitation';
import Invitations from './Invitations';

const ICONS = { join: 'account-group-outline', create: 'store-plus-outline' };

const phoneZone = () => canonicalZone(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? 'UTC';

const AddBoxScreen = () => {
  const t = useWords();
  const { user, box } = useMe();
  const [way, setWay] = useState('join');
  const joining = useInputForm(joinBoxInput, { code: '' }, useJoinBox().send);
  const creating = useInputForm(boxInput, { name: '', timeZone: phoneZone() }, useCreateBox().send);
  return (
    <Page title={box && t('auth.boxes.add')}>
      <Column gap={16}>
        {!box && <RunningBar />}
        {!box && (
          <Column gap={4}>
            <Heading variant="title" title={t('auth.boxes.welcome', { name: firstNameOf(user) })} />
            <Text tone="inkSoft">{t('auth.boxes.welcomeHint')}</Text>
          </Column>
        )}
        <Invitations />
        <FindInvitation />
        <Row role="radiogroup" aria-label={t('auth.boxes.add')} gap={10}>
          {Object.entries(ICONS).map(([choice, icon]) => (
            <ChoiceCard
              key={choice}
              icon={icon}
              title={t(`auth.boxes.${choice}.title`)}
              detail={t(`auth.boxes.${choice}.detail`)}
              chosen={choice === way}
              onPress={() => setWay(choice)}
            />
          ))}
        </Row>
        {way === 'join' && (
          <>
            <TextField
              form={joining}
              name="code"
              label={t('auth.boxes.join.code')}
              hint={t('auth.boxes.join.codeHint')}
              icon="key-outline"
              autoCapitalize="characters"
              autoCorrect={false}
              last
            />
            <SubmitButton form={joining} title={t('auth.boxes.join.action')} />
          </>
        )}
        {way === 'create' && (
          <>
            <TextField
              form={creating}
              name="name"
              label={t('auth.boxes.create.name')}
              icon="kettlebell"
              keyboard="name"
            />
            <TimeZoneField
              form={creating}
              name="timeZone"
              label={t('auth.boxes.create.timeZone')}
              hint={t('auth.boxes.create.timeZoneHint')}
            />
            <SubmitButton form={creating} title={t('auth.boxes.create.action')} />
          </>
        )}
      </Column>
    </Page>
  );
};

export default AddBoxScreen;
