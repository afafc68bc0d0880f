import { timeZoneNames, zoneCity } from '@kettlehour/rules/time';
import { matchesSearch } from '@kettlehour/rules/search';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useFormats } from '../../src/i18n/formats';
import { useWords } from '../../src/i18n/words';
import Text from '../basics/Text';
import Sheet from '../overlays/SheetOnDemand';
import Empty from '../states/Empty';
import Panel from '../surfaces/Panel';
import PanelRow from '../surfaces/PanelRow';
import Field from './Field';
import memoField from './memoField';
import PickerBox from './PickerBox';
import SearchBox from './SearchBox';

const MOST_SHOWN = 20;

const ZoneSheet = ({ title, current, onPick, onClose }) => {
  const t = useWords();
  const formats = useFormats();
  const [query, setQuery] = useState('');
  const zones = query.trim() ? timeZoneNames().filter((zone) => matchesSearch(zone, query)) : [current];
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox label={t('common.zones.search')} value={query} onChange={setQuery} />
      <Panel>
        {zones.slice(0, MOST_SHOWN).map((zone) => (
          <PanelRow key={zone} title={zoneCity(zone)} detail={zone.split('/')[0]} onPress={() => onPick(zone)}>
            <Text variant="figure" size={20}>
              {formats.timeIn(Date.now(), zone)}
            </Text>
          </PanelRow>
        ))}
      </Panel>
      {zones.length === 0 && <Empty icon="earth" title={t('common.zones.none')} hint={t('common.zones.noneHint')} />}
    </Sheet>
  );
};

const TimeZoneField = ({ form, name, label, hint }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const [picking, setPicking] = useState(false);
  const handlePick = (zone) => {
    setPicking(false);
    field.onChange(zone);
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        icon="earth"
        text={zoneCity(field.value)}
        invalid={fieldState.invalid}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ZoneSheet title={label} current={field.value} onPick={handlePick} onClose={() => setPicking(false)} />
      )}
    </Field>
  );
};

export default memoField(TimeZoneField);
