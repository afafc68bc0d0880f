import { DATE_ORDERS, formatsFor } from '@kettlehour/rules/formats';
import { Card, Heading } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { chooseFormats, useFormatChoices } from '../../../src/stores/formats';
import Choice from './Choice';

const SAMPLE = { date: '2000-12-31', time: '18:00' };

const ORDER_TITLES = Object.fromEntries(
  DATE_ORDERS.map((dateOrder) => [dateOrder, formatsFor({ dateOrder }).dayMonth(SAMPLE.date)]),
);

const FormatSettings = () => {
  const t = useWords('account.formats');
  const formats = useFormats();
  const choices = useFormatChoices();

  return (
    <>
      <Heading variant="caps" title={t('title')} />
      <Card>
        <Choice
          label={t('clock')}
          titles={{ system: t('system'), ...t('clocks', { returnObjects: true }) }}
          value={choices.clock}
          onChange={(clock) => chooseFormats({ clock })}
        />
        <Choice
          label={t('dates')}
          hint={t('hint', { date: formats.dayMonth(SAMPLE.date), time: formats.time(SAMPLE.time) })}
          titles={{ system: t('system'), ...ORDER_TITLES }}
          value={choices.dateOrder}
          onChange={(dateOrder) => chooseFormats({ dateOrder })}
        />
      </Card>
    </>
  );
};

export default FormatSettings;
