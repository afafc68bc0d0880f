import { Icon, Row, Tap, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { ThemeContext, themedStyles } from '../../../src/theme';
import { cardThemes } from '../../../src/theme/shareCards';
import { DESIGNS } from './designs';

const LARGEST_SWATCH = { width: 400, height: 80 };

const Swatch = ({ design, title, chosen }) => {
  const { Ground } = DESIGNS[design];
  return (
    <Row gap={4} style={useStyles().swatch}>
      {Ground && <Ground {...LARGEST_SWATCH} />}
      {chosen && <Icon name="check-circle" size={16} tone="brand" />}
      <Text variant="action" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Row>
  );
};

const DesignChoice = ({ value, onChange }) => {
  'use memo';
  const t = useWords();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('share.design')}>
      {Object.keys(DESIGNS).map((design) => {
        const chosen = design === value;
        const title = t(`share.designs.${design}`);
        return (
          <Tap
            key={design}
            role="radio"
            label={title}
            aria-checked={chosen}
            onPress={() => onChange(design)}
            style={[styles.ring, chosen && styles.chosen]}
          >
            <ThemeContext value={cardThemes[design]}>
              <Swatch design={design} title={title} chosen={chosen} />
            </ThemeContext>
          </Tap>
        );
      })}
    </Row>
  );
};

const useStyles = themedStyles(({ colors, radii }) => ({
  ring: { flex: 1, padding: 2, borderWidth: 2, borderRadius: radii.card, borderColor: colors.line },
  chosen: { borderColor: colors.highlight },
  swatch: {
    minHeight: 44,
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
  },
}));

export default DesignChoice;
