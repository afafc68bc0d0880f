import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton, Scroller, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import MeasureCard from './MeasureCard';
import ReadingSheet, { NEW_MEASURE } from './ReadingSheet';
import UnitOffer from './UnitOffer';

const BodyMeasures = ({ measures, onRefresh }) => {
  'use memo';
  const t = useWords();
  const navigation = useNavigation();
  const [adding, setAdding] = useState(null);
  const weights = measures.find(({ kind }) => kind === 'weight').readings;
  return (
    <Scroller onRefresh={onRefresh}>
      <UnitOffer latest={weights[weights.length - 1]} />
      {measures.map((measure) => (
        <MeasureCard
          key={measure.key}
          measure={measure}
          onOpen={() => navigation.navigate('Measure', { measureKey: measure.key })}
          onAdd={() => setAdding(measure)}
        />
      ))}
      <ActionButton
        kind="soft"
        icon="plus"
        title={t('progress.body.addMeasure')}
        onPress={() => setAdding(NEW_MEASURE)}
      />
      <Text variant="meta" tone="inkFaint" center>
        {t('progress.body.private')}
      </Text>
      {adding && <ReadingSheet measure={adding} onClose={() => setAdding(null)} />}
    </Scroller>
  );
};

export default BodyMeasures;
