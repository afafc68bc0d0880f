import { FigureTiles, Panel, PanelRow } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { classOnDay } from '../../../src/utils/classText';
import { joinWithDots } from '../../../src/utils/joinWithDots';

const FIGURES = ['visits', 'results', 'bookings'];

/** What a merge or a take-over gives to `keeper`, and what it drops. */
const MergeImpact = ({ impact, keeper, timeZone }) => {
  const t = useWords();
  const formats = useFormats();
  const say = (key, values) => t(`people.impact.${key}`, values);
  const { memberships, owing, dropped, doubledResults } = impact;

  const rows = [
    ...memberships.map(({ name, classesLeft, end }) => ({
      icon: 'card-account-details-outline',
      tone: 'positive',
      title: name,
      detail: joinWithDots(
        classesLeft && t('memberships.left', { left: classesLeft }),
        end && t('memberships.ends', { day: formats.date(end) }),
      ),
    })),
    owing > 0 && { icon: 'cash-clock', title: say('owing', { count: owing }) },
    ...dropped.map(({ reason, refunded, ...session }) => ({
      icon: 'calendar-remove-outline',
      title: classOnDay(session, timeZone, formats),
      detail: refunded ? `${say(reason)} ${say('refunded')}` : say(reason),
    })),
    doubledResults > 0 && {
      icon: 'content-duplicate',
      title: say('doubledResults', { count: doubledResults }),
      detail: say('keepsResults', { name: keeper.name }),
    },
  ].filter(Boolean);

  return (
    <>
      {FIGURES.some((name) => impact[name] > 0) && (
        <FigureTiles
          figures={FIGURES.map((name) => ({ value: impact[name], label: say(name, { count: impact[name] }) }))}
        />
      )}
      {rows.length > 0 && (
        <Panel>
          {rows.map((row, index) => (
            <PanelRow key={index} tone="waiting" {...row} />
          ))}
        </Panel>
      )}
    </>
  );
};

export default MergeImpact;
