import { confirm } from '../../../components';
import i18n from '../../../src/i18n';

/** Says whom a `change` or a `delete` would affect, and resolves to whether the admin still wants it. */
export const confirmImpact = (action, { classes, people, cancellations }) => {
  const affected = i18n.t('admin.impact.people', { count: people });
  const bookings = i18n.t('admin.impact.cancellations', { count: cancellations });
  return confirm({
    title: i18n.t(`admin.impact.${action}`, { count: classes }),
    message: people > 0 ? `${affected}\n${bookings}` : affected,
    yes: i18n.t(action === 'delete' ? 'common.delete' : 'admin.impact.changeYes'),
    no: i18n.t('admin.impact.no'),
    kind: action === 'delete' || cancellations > 0 ? 'danger' : 'main',
  });
};
