import { toast } from '../../../components';
import { useReplaceJoinCode } from '../../../src/hooks/admin';
import { useMe } from '../../../src/hooks/me';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import { useServices } from '../../../src/services/ServicesContext';

/** The box's `code` in two groups of four, with the ways to pass it on and to replace it. */
const useJoinCode = () => {
  const t = useWords();
  const { share } = useServices();
  const { box } = useMe();
  const confirm = useConfirm(box.joinCode);
  const replacement = useReplaceJoinCode();
  const code = box.joinCode.replace(/.{4}/, '$& ');

  const invite = () =>
    share({ message: t('admin.code.message', { name: box.name, code }) }).then(
      (shared) => shared && toast.success(t('admin.code.shared')),
      () => toast.failure(t('admin.code.notShared')),
    );

  const replace = async () => {
    const question = {
      title: t('admin.code.replaceTitle'),
      message: t('admin.code.replaceMessage', { code }),
      yes: t('admin.code.replaceYes'),
    };
    if (await confirm(question)) await replacement.run();
  };

  return { code, invite, replace };
};

export default useJoinCode;
