import { MODES } from '@kettlehour/rules/timer/modes';
import { phasesOf, plannedSec } from '@kettlehour/rules/timer/plan';
import { formatDuration } from '@kettlehour/rules/typed';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../../../components';
import { useTheme } from '../../../../src/theme';
import { PHASE_TONES } from '../looks';

const MOST_SPACED_PHASES = 41;

const Phases = ({ timer }) => {
  const { colors } = useTheme();
  const phases = phasesOf(timer);
  return (
    <Row gap={phases.length > MOST_SPACED_PHASES ? 0.5 : 2}>
      {phases.map(({ kind, index, sec }) => (
        <View
          key={index}
          style={[
            styles.phase,
            kind === 'lead_in' && styles.leadIn,
            { flex: sec ?? 60, backgroundColor: colors[PHASE_TONES[kind]] },
          ]}
        />
      ))}
    </Row>
  );
};

/** The phases and the total of what the form holds now. */
const PlanStrip = ({ form, schema, mode }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: config } = schema.safeParse(useWatch({ control: form.control }));
  const seconds = config && plannedSec({ mode, config });
  const total = seconds ? formatDuration(seconds) : t('timer.setup.open');
  return (
    <Card role="group" aria-label={t('timer.setup.total')} style={styles.card}>
      <Row gap={6}>
        <Text variant="caps" tone="inkFaint" grow>
          {t(seconds && MODES[mode].countsUp ? 'timer.setup.upTo' : 'timer.setup.total')}
        </Text>
        <Text variant="figure">{config ? total : '–'}</Text>
        {config?.leadIn > 0 && (
          <Text variant="meta" tone="inkFaint">
            {t('timer.setup.plusLeadIn', { time: formatDuration(config.leadIn) })}
          </Text>
        )}
      </Row>
      {config ? <Phases timer={{ mode, config }} /> : <View style={[styles.phase, { backgroundColor: colors.line }]} />}
      {mode !== 'tabata' && (
        <Text variant="meta" tone="inkFaint" style={styles.about}>
          {t(`timer.about.${mode}`)}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 11 },
  phase: { height: 18, borderRadius: 4 },
  leadIn: { minWidth: 10 },
  about: { marginTop: 3 },
});

export default PlanStrip;
