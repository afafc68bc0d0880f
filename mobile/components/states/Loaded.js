import { useWords } from '../../src/i18n/words';
import Empty from './Empty';
import Skeleton from './Skeleton';

/** What was deleted or closed to this person must not live on from the cache. */
export const isGone = (error) => [403, 404].includes(error?.status);

/** Calls `children` with a query's data, or shows why there is none. Other props go to the Skeleton. */
const Loaded = ({ query, children, ...skeleton }) => {
  const t = useWords();
  if (isGone(query.error)) return <Empty icon="eye-off-outline" tone="inkSoft" title={query.error.message} />;
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <Empty
        icon="cloud-off-outline"
        tone="inkSoft"
        title={t('common.offline.nothingSaved')}
        hint={t('common.offline.nothingSavedHint')}
      />
    );
  }
  if (!query.error) return <Skeleton {...skeleton} />;
  return (
    <Empty
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.failure.load')}
      hint={query.error.message}
      action={{ title: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
};

export default Loaded;
